import { PlayerError } from '@/player/player-error';
import { createSimulatedLifecycle } from '@dev/stand-ins/simulated-lifecycle';

import { createNotices } from '../notices';

const HOUR_MS = 3_600_000;
const UNDO_NOTICE = { message: 'Scene deleted', action: { label: 'Undo', onPress() {} } };
const TIMEOUT_ERROR = new PlayerError('timeout', 'No reply');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTestNotices() {
  const lifecycle = createSimulatedLifecycle();
  const notices = createNotices(lifecycle);
  return { ...notices, lifecycle, getNotice: () => notices.store.getState().notice };
}

describe('a notice with an action', () => {
  it('gives way to an error', () => {
    const { showNotice, showError, getNotice } = createTestNotices();
    showNotice(UNDO_NOTICE);
    showError(TIMEOUT_ERROR);
    expect(getNotice()).toEqual({ message: 'The player took too long to answer.' });
  });

  it('returns after the errors that interrupted it', () => {
    const { showNotice, showError, dismissNotice, getNotice } = createTestNotices();
    showNotice(UNDO_NOTICE);
    showError(TIMEOUT_ERROR);
    showError(TIMEOUT_ERROR);
    dismissNotice(getNotice());
    expect(getNotice()).toBe(UNDO_NOTICE);
  });

  it('does not return once a later notice has replaced it', () => {
    const { showNotice, showError, dismissNotice, getNotice } = createTestNotices();
    showNotice(UNDO_NOTICE);
    showError(TIMEOUT_ERROR);
    showNotice({ message: 'Scene saved' });
    dismissNotice(getNotice());
    expect(getNotice()).toBeNull();
  });
});

describe('a notice from the background', () => {
  function getNoticeOnReturn(notice, delayMs) {
    const { lifecycle, showNotice, getNotice } = createTestNotices();
    lifecycle.setForeground(false);
    showNotice(notice);
    jest.advanceTimersByTime(delayMs);
    lifecycle.setForeground(true);
    return getNotice();
  }

  it('is shown to a user who returns within seconds', () => {
    expect(getNoticeOnReturn(UNDO_NOTICE, 5000)).toBe(UNDO_NOTICE);
  });

  it('is gone an hour later', () => {
    expect(getNoticeOnReturn(UNDO_NOTICE, HOUR_MS)).toBeNull();
  });

  it('is still shown an hour later when it is persistent', () => {
    const notice = { message: 'Some saved data was damaged', isPersistent: true };
    expect(getNoticeOnReturn(notice, HOUR_MS)).toBe(notice);
  });
});

it('shows nothing for a cancelled request', () => {
  const { showError, getNotice } = createTestNotices();
  showError(new PlayerError('cancelled', 'The user has left this server'));
  expect(getNotice()).toBeNull();
});
