import { useState } from 'react';
import { createRoot } from 'react-dom/client';

import { GlancePanel } from '@dev/glance/glance-panel';
import type { Preview } from '@dev/preview/preview-device';
import { SCREEN_SIZES } from '@dev/preview/screen-sizes';

import { PhonePanel } from './phone-panel';
import { PlayersPanel } from './players-panel';

function ControlPage() {
  const [preview, setPreview] = useState<Preview>();
  const [launchCount, setLaunchCount] = useState(0);
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES.phone);

  function restartApp() {
    setPreview(undefined);
    setLaunchCount(launchCount + 1);
  }

  return (
    <>
      <iframe
        key={launchCount}
        title="Divan"
        src="/"
        style={screenSize}
        onLoad={(event) => setPreview(event.currentTarget.contentWindow?.divanPreview)}
      />
      <main>
        <section>
          <h2>Screen</h2>
          <div className="row">
            {Object.entries(SCREEN_SIZES).map(([name, size]) => (
              <button
                key={name}
                aria-pressed={size === screenSize}
                onClick={() => setScreenSize(size)}
              >
                {size.width} × {size.height}
              </button>
            ))}
          </div>
        </section>
        {preview && <PhonePanel preview={preview} onRestart={restartApp} />}
        <PlayersPanel />
        {preview && <GlancePanel glance={preview.device.glance} />}
      </main>
    </>
  );
}

createRoot(document.body).render(<ControlPage />);
