export interface Speaker {
  id: string;
  name: string;
  active: boolean;
  /** The absolute level from 0 to 100, as its slider shows it. */
  volume: number;
  /** Its level as a percentage of the master volume. Most players keep it at a master volume of 0. */
  relativeVolume: number;
  isTvBox: boolean;
  isComputer: boolean;
  needsPassword: boolean;
}

export interface SpeakerListing {
  /** The level of the loudest active speaker. Setting it scales all active speakers. */
  masterVolume: number;
  speakers: Speaker[];
  /** Each speaker stores a whole level, which setting the master volume rounds down. */
  hasAbsoluteLevels: boolean;
}
