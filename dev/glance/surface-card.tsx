import type { ReactNode } from 'react';

import type { TransportAction, TransportButton } from '@/device/glance/transport-action';

interface SurfaceCardProps {
  name: string;
  title: string;
  subtitle: string;
  artworkUri?: string | null;
  buttons: TransportButton[];
  onPress(action: TransportAction): void;
  children?: ReactNode;
}

/** The content of a notification, the lock screen, a watch or a widget. A phone draws its own. */
export function SurfaceCard({
  name,
  title,
  subtitle,
  artworkUri,
  buttons,
  onPress,
  children,
}: SurfaceCardProps) {
  return (
    <section aria-label={name}>
      <h2>{name}</h2>
      <div className="row">
        {artworkUri && <img alt="Cover" src={artworkUri} width={48} style={{ borderRadius: 8 }} />}
        <p>
          <strong>{title}</strong>
          <br />
          {subtitle}
        </p>
      </div>
      <div className="row">
        {buttons.map(({ action, label }) => (
          <button key={action} onClick={() => onPress(action)}>
            {label}
          </button>
        ))}
        {children}
      </div>
    </section>
  );
}
