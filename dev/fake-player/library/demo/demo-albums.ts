// Every performer, album and song is invented.

import type { PaletteName } from '@dev/fake-player/covers/palettes';
import type { CoverStyleName } from '@dev/fake-player/covers/render-cover';

/** An album without a style has no cover. */
export type DemoAlbum = [name: string, year: number, style?: CoverStyleName, palette?: PaletteName];

export interface DemoArtist {
  artist: string;
  genre: string;
  composer?: string;
  albums: DemoAlbum[];
}

export const DEMO_ARTISTS: DemoArtist[] = [
  {
    artist: 'The Paper Lanterns',
    genre: 'Folk',
    composer: 'Ida Quill',
    albums: [
      ['Low Tide Almanac', 2019, 'sunset', 'ember'],
      ['Winter Ferries', 2022, 'sea', 'fjord'],
      ['Greatest Hits', 2025, 'stripes', 'terracotta'],
    ],
  },
  {
    artist: 'Alder Voss',
    genre: 'Ambient',
    composer: 'Alder Voss',
    albums: [
      ['Slow Weather', 2021, 'orbs', 'glacier'],
      ['Rooms Facing North', 2018, 'archway', 'fjord'],
      ['Blank Pages', 2024, 'bloom', 'white'],
    ],
  },
  {
    artist: 'Zoë Lefèvre',
    genre: 'Chanson',
    composer: 'Zoë Lefèvre',
    albums: [
      ['Été Déréglé', 2020, 'bloom', 'flamingo'],
      ['Chambre Douze', 2023, 'archway', 'rosewood'],
    ],
  },
  { artist: '青空電波', genre: 'Electronic', albums: [['夜の地図', 2021, 'sea', 'neon']] },
  {
    artist: "O'Dara's Engine",
    genre: 'Rock',
    composer: "Finn O'Dara",
    albums: [
      ["Rock 'n' Rust", 2014, 'halftone', 'poppy'],
      ['Long Way Round the Quarry', 2017, 'peaks', 'terracotta'],
      ['Greatest Hits', 2023, 'bars', 'poppy'],
    ],
  },
  {
    artist: 'Odile Marchetti Trio',
    genre: 'Jazz',
    composer: 'Odile Marchetti',
    albums: [
      ['After the Last Tram', 1998, 'bars', 'cobalt'],
      ['Blue Awnings', 2003, 'bauhaus', 'cobalt'],
      ['Live at the Boathouse', 2011, 'arcs', 'saffron'],
    ],
  },
  {
    artist: 'Marigold Static',
    genre: 'Indie',
    albums: [
      ['Afterglow Avenue', 2024, 'waves', 'orchid'],
      ['Cheap Telescopes', 2021, 'eclipse', 'aurora'],
      ['Swimming Lessons', 2018, 'halftone', 'lagoon'],
    ],
  },
  {
    artist: 'Imogen Okoro-Hale',
    genre: 'Soul',
    composer: 'Imogen Okoro-Hale',
    albums: [
      ['Honey & Thunder', 2022, 'arcs', 'ember'],
      ['Sunday Clothes', 2019, 'bloom', 'saffron'],
      ['Velvet Hours', 2025, 'orbs', 'rosewood'],
    ],
  },
  {
    artist: 'Nocturne Transit',
    genre: 'Electronic',
    albums: [
      ['Cities from Above', 2020, 'eclipse', 'neon'],
      ['Departures', 2023, 'stripes', 'orchid'],
      ['Lights Out', 2016, 'eclipse', 'black'],
    ],
  },
  {
    artist: 'Casa Almendra',
    genre: 'Latin',
    composer: 'Inés Barragán',
    albums: [
      ['Azotea', 2019, 'archway', 'terracotta'],
      ['Mañana Será', 2022, 'bauhaus', 'flamingo'],
    ],
  },
  {
    artist: 'Tobias Wrenfield',
    genre: 'Folk',
    composer: 'Tobias Wrenfield',
    albums: [
      ['Bracken', 2015, 'sunset', 'moss'],
      ['Letters from the Uplands', 2020, 'peaks', 'fjord'],
      ['Kitchen Demos', 2012],
    ],
  },
  {
    artist: 'Juniper Radio Club',
    genre: 'Pop',
    albums: [
      ['Big Yellow Weekend', 2023, 'stripes', 'saffron'],
      ['Confetti Forecast', 2025, 'bauhaus', 'neon'],
    ],
  },
  {
    artist: 'Søren Ødemark',
    genre: 'Ambient',
    composer: 'Søren Ødemark',
    albums: [
      ['Drivis', 2017, 'waves', 'glacier'],
      ['Under Nordlyset', 2022, 'sea', 'aurora'],
    ],
  },
  {
    artist: 'The Copper Foxes',
    genre: 'Rock',
    albums: [
      ['Dust Road Gospel', 2009, 'sunset', 'terracotta'],
      ['Ignition Songs', 2013, 'stripes', 'poppy'],
    ],
  },
  {
    artist: 'Kwabena Ashgrove',
    genre: 'Jazz',
    composer: 'Kwabena Ashgrove',
    albums: [
      ['Equinox Suite', 2016, 'halftone', 'saffron'],
      ['Market Day', 2021, 'bauhaus', 'moss'],
    ],
  },
  {
    artist: 'Verse Cartographer',
    genre: 'Hip-Hop',
    albums: [
      ['Fifth Floor Walk-Up', 2018, 'bars', 'ember'],
      ['Notes in the Margin', 2024, 'halftone', 'orchid'],
    ],
  },
  {
    artist: 'Harbour Dub Society',
    genre: 'Reggae',
    albums: [
      ['Echo Chamber Choir', 2007, 'arcs', 'moss'],
      ['Tidewater Version', 2012, 'waves', 'lagoon'],
    ],
  },
  {
    artist: 'فرقة ضوء الميناء',
    genre: 'World',
    albums: [['ليالي الساحل', 2018, 'archway', 'saffron']],
  },
  {
    artist: 'Lumen & Lark',
    genre: 'Indie',
    albums: [
      ['Glasshouse', 2022, 'bloom', 'moss'],
      ['Northbound', 2025, 'peaks', 'orchid'],
    ],
  },
  {
    artist: 'Delphine Arcadia',
    genre: 'Pop',
    albums: [
      ['Mirrorball Heart', 2021, 'orbs', 'neon'],
      ['Quiet Fireworks', 2024, 'sunset', 'orchid'],
    ],
  },
  {
    artist: 'Hollis Tremaine Band',
    genre: 'Blues',
    composer: 'Hollis Tremaine',
    albums: [
      ['Porch Light', 1994, 'sea', 'saffron'],
      ['Red Clay River', 2001, 'waves', 'terracotta'],
    ],
  },
  {
    artist: 'Yuzu Motel',
    genre: 'Electronic',
    albums: [
      ['Poolside Arithmetic', 2023, 'arcs', 'flamingo'],
      ['2 A.M. Vending', 2020, 'bars', 'aurora'],
    ],
  },
  {
    artist: 'Ulla Brandvold',
    genre: 'Classical',
    composer: 'Johann Sebastian Bach',
    albums: [['Bach: The Cello Suites', 2015, 'arcs', 'terracotta']],
  },
  {
    artist: 'Vltava Valley Philharmonic',
    genre: 'Classical',
    composer: 'Antonín Dvořák',
    albums: [['Dvořák: Symphonies Nos. 8 & 9', 2010, 'peaks', 'lagoon']],
  },
  {
    artist: 'Emeric Sandoval-Reyes',
    genre: 'Soundtrack',
    composer: 'Emeric Sandoval-Reyes',
    albums: [
      ['The Lighthouse Year', 2019, 'sea', 'glacier'],
      ['Orbit of Small Things', 2023, 'eclipse', 'ember'],
    ],
  },
  {
    artist: 'Wildflower County',
    genre: 'Country',
    albums: [
      ['West of Wednesday', 2016, 'sunset', 'flamingo'],
      ['Youngest Daughter', 2021, 'bloom', 'rosewood'],
    ],
  },
  {
    artist: 'Various Artists',
    genre: 'Soul',
    albums: [['Late Checkout: Songs for Slow Mornings', 2024, 'waves', 'ember']],
  },
];
