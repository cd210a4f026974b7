import { loadRecordings } from '@dev/recordings/load-recordings';

import {
  buildRemoteTxtRecord,
  computePairingCode,
  encodePairingReply,
  readPlayerTxtRecord,
} from '../pairing-protocol';

const { pairing, body } = loadRecordings('owntone').getRecording('pair');
const { txt } = pairing.advertised;

it('builds the TXT record that a real player listed', () => {
  expect(buildRemoteTxtRecord(txt.DvNm, txt.Pair)).toEqual(txt);
});

it('computes the code that a real player sent', () => {
  expect(computePairingCode(txt.Pair, pairing.pinTyped)).toBe(pairing.pairingCodeSent);
});

it('encodes the reply that a real player accepted', () => {
  expect(encodePairingReply(pairing.guid, txt.DvNm)).toEqual(body);
});

it.each([
  ['iTunes', 'itunes'],
  ['Music', 'music'],
  ['MonkeyTunes 1.6', 'monkeytunes'],
  ['TouchRemote', 'touchremote'],
  ['MusicBee', 'unknown'],
])('reads the device type %s as %s, whatever the case of the keys', (advertisedType, product) => {
  const record = readPlayerTxtRecord({ CTLN: 'Den', dvty: advertisedType });
  expect(record).toMatchObject({ name: 'Den', advertisedType, product });
});
