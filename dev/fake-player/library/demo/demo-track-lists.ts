import type { PartialTrack } from '@dev/fake-player/library/create-library';

const splitTitles = (text: string) => text.split(/\s*\|\s*/);
const listTracks = (text: string): PartialTrack[] => splitTitles(text).map((title) => ({ title }));

const CELLO_SUITES = [
  ['G Major', 'Menuets'],
  ['D Minor', 'Menuets'],
  ['C Major', 'Bourrées'],
  ['E-Flat Major', 'Bourrées'],
  ['C Minor', 'Gavottes'],
  ['D Major', 'Gavottes'],
];

function listMovements(work: string, movements: string, discNumber = 1): PartialTrack[] {
  return splitTitles(movements).map((movement) => ({ title: `${work}: ${movement}`, discNumber }));
}

/** By album name. Other albums get titles from `SONG_TITLES`. */
export const TRACK_LISTS: Record<string, PartialTrack[]> = {
  'Low Tide Almanac': listTracks(`Harbour Lights Out | Don't Wake the Ferry |
    Salt, Rope & Tar (Live) | The Cartographer's Daughter | Mudflats | A Lamp for Each Window |
    Gulls over Greywater | Neap Tide | Small Boats | Almanac`),
  'Été Déréglé': listTracks(`Café à Minuit | L'Île Perdue | Été Déréglé | Les Volets Bleus |
    Où Vont les Hirondelles ? | Bicyclette | Dimanche sous la Pluie | À Contretemps | Ça Ira Demain`),
  'Chambre Douze': listTracks(`Chambre Douze | Clé sous la Porte | Papier Peint | Valse du Couloir |
    Lettre à Personne | Néons | Dernier Étage | Petit Matin`),
  夜の地図:
    listTracks(`雨の図書館 | 星屑バス | 夜の地図 | 午前三時の信号 | 港のラジオ | 透明な地下鉄 |
    月曜日の灯台 | 始発`),
  "Rock 'n' Rust": listTracks(`Penny's Reel | 100% Plus+Minus | Rock 'n' Rust | Track #4 |
    "Heavy" Weather | Star*Crossed | Left\\Right | Ain’t No Spare | 'Til the Wheels Come Off |
    Encore: Scrapyard 🔥`),
  Azotea: listTracks(`Azotea | Ropa Tendida | Limón y Sal Gorda | La Vecina del Quinto | Siesta |
    Canción del Aljibe | Golondrinas | Última Luz`),
  'Mañana Será': listTracks(`Mañana Será | Baldosas | El Tranvía Amarillo | Corazón de Níspero |
    ¿Quién Riega las Flores? | Sobremesa | Verbena | Camino al Faro`),
  Drivis: listTracks('Drivis | Blåtime | Fjære | Stille Sund | Måneskinn | Isfront | Vårløsning'),
  'ليالي الساحل': listTracks(`ليالي الساحل | قمر على الماء | رسالة من الميناء | طريق الياسمين |
    نسيم الفجر | عودة الصيادين`),
  'Live at the Boathouse': [
    ...listMovements(
      'First Set',
      'Introductions | Slipway | Oars | Waltz for a Wet Coat | Ballast',
    ),
    ...listMovements('Second Set', 'Moorings | Lantern Blues | High Water | Goodnight, All', 2),
  ],
  'Bach: The Cello Suites': CELLO_SUITES.flatMap(([key, dances], index) =>
    listMovements(
      `Cello Suite No. ${index + 1} in ${key}, BWV ${1007 + index}`,
      `I. Prélude | II. Allemande | III. Courante | IV. Sarabande | V. ${dances} I & II | VI. Gigue`,
      index < 3 ? 1 : 2,
    ),
  ),
  'Dvořák: Symphonies Nos. 8 & 9': [
    ...listMovements(
      'Symphony No. 8 in G Major, Op. 88',
      'I. Allegro con brio | II. Adagio | III. Allegretto grazioso | IV. Allegro ma non troppo',
    ),
    ...listMovements(
      'Symphony No. 9 in E Minor, Op. 95 "From the New World"',
      'I. Adagio – Allegro molto | II. Largo | III. Molto vivace | IV. Allegro con fuoco',
    ),
  ],
  'Late Checkout: Songs for Slow Mornings': [
    { title: 'Do Not Disturb', artist: 'Imogen Okoro-Hale' },
    { title: 'Second Pot of Coffee', artist: 'Mabel Ashcombe' },
    { title: 'Linen', artist: 'Lumen & Lark' },
    { title: 'Crossword in Pen', artist: 'The Ottoline Sisters' },
    { title: 'Room Service', artist: 'Yuzu Motel' },
    { title: 'Blinds Half Open', artist: 'Cleo Fairweather-Day' },
    { title: 'Marmalade', artist: 'Kwabena Ashgrove' },
    { title: 'שיר של בוקר', artist: 'נועה והגלים' },
    { title: '느린 아침', artist: '달빛 우체국' },
    { title: 'Noon Already', artist: 'Delphine Arcadia' },
  ],
};

const SUBJECTS = splitTitles(`Amber | Apricot | August | Blackbird | Bonfire | Canyon | Carousel |
  Cedar | Clementine | Comet | Daybreak | Driftwood | Ember | February | Firefly | Foxglove |
  Gasoline | Gravity | Heatwave | Horizon | Indigo | Ivory | Jasmine | Jukebox | Kerosene |
  Kingfisher | Lavender | Lightning | Magnolia | Meridian | Midnight | Monsoon | Neon | November |
  Ocean | Orchard | Paloma | Polaroid | Quicksilver | Rooftop | Rosemary | Satellite | Saturday |
  Snowfall | Sparrow | Tangerine | Thunder | Undertow | Valentine | Vertigo | Wildfire | Willow |
  Yesterday | Zephyr`);

const TITLE_PATTERNS = splitTitles(`_ | _ Street | _ Blues | Goodbye, _ | Waiting for _ | _ Motel |
  Little _ | _ in Reverse | Chasing _ | _ Lullaby | Dear _ | _ Radio | After _ | _ and Smoke`);

export const SONG_TITLES = SUBJECTS.flatMap((subject) =>
  TITLE_PATTERNS.map((pattern) => pattern.replace('_', subject)),
);
