import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';

import { QueuedRow } from '@/components/queue/queued-row';
import { RowDragProvider } from '@/components/queue/row-drag-provider';
import { i18n } from '@/i18n/i18n';
import { QueueProvider } from '@/queue/queue-provider';
import { SessionProvider } from '@/session/session-provider';
import { SettingsProvider } from '@/settings/settings-provider';
import { ThemeProvider } from '@/theme/theme-provider';

jest.mock('@/components/artwork/artwork', () => ({ Artwork: () => null }));
jest.mock('@/components/icon', () => ({ Icon: () => null }));

const row = { key: 'row-1', title: 'Mudflats', artist: '', durationMs: 0 };
const UP_NEXT = { canJump: true, canMove: true, canRemove: true };

function renderRow(capabilities) {
  const queue = {
    store: createStore(() => ({ contents: { isComplete: true } })),
    moveRow: jest.fn(),
    removeRow: jest.fn(),
  };
  const sessionState = { areControlsEnabled: true, capabilities: { queue: capabilities } };
  render(
    <I18nextProvider i18n={i18n}>
      <ThemeProvider isDark={false}>
        <SettingsProvider value={{ store: createStore(() => ({ dragByArt: false })) }}>
          <SessionProvider value={{ store: createStore(() => sessionState) }}>
            <QueueProvider value={queue}>
              <RowDragProvider value={{ scrollGesture: Gesture.Native() }}>
                <QueuedRow row={row} isFirst={false} isLast={false} />
              </RowDragProvider>
            </QueueProvider>
          </SessionProvider>
        </SettingsProvider>
      </ThemeProvider>
    </I18nextProvider>,
  );
  return { queue, button: screen.getByRole('button', { name: 'Mudflats' }) };
}

test('a screen reader action moves the row', () => {
  const { queue, button } = renderRow(UP_NEXT);
  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'Move up' } });
  expect(queue.moveRow).toHaveBeenCalledWith(row, 'up');
});

test('a screen reader action removes the row', () => {
  const { queue, button } = renderRow(UP_NEXT);
  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'Remove' } });
  expect(queue.removeRow).toHaveBeenCalledWith(row.key);
});

test('a row of a play queue has only the action to play it', () => {
  const { button } = renderRow({ canJump: true });
  expect(button.props.accessibilityActions).toEqual([{ name: 'Play now', label: 'Play now' }]);
});
