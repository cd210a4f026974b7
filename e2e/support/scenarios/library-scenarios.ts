import { closeDialog } from '../actions';
import { getButton, getHeading, getRadio, getRow, getSearchField } from '../locators';

export const LIBRARY_SCENARIOS = {
  async 'Library section'({ page, launchApp, t, inspectState, inspectDialog }) {
    await launchApp({ path: '/library/albums' });
    await inspectState('Albums, list', getRow(page, 'Afterglow Avenue'));
    await getButton(page, t('common.moreActionsFor', { name: 'Afterglow Avenue' })).click();
    await inspectDialog('Album menu');
    await closeDialog(page);
    await getButton(page, t('library.showAs.grid')).click();
    await inspectState('Albums, grid', getRow(page, 'Afterglow Avenue'));

    await getRow(page, t('library.sortBy')).click();
    await inspectDialog('Sort sheet');
    await getRadio(page, t('library.orders.dateAdded')).click();
    await getRow(page, t('library.chooseLibrary')).click();
    await inspectDialog('Library sheet', t('library.chooseLibrary'));
    await getRadio(page, "Robin's Laptop").click();
    await inspectState('Albums, shared and by date', getRow(page, 'Postcards Home'));
  },

  async 'Music details'({ page, launchApp, t, inspectState, inspectDialog, openDestination }) {
    await launchApp({ path: '/library/artists', album: 'Azotea' });
    await inspectState('Artists', getRow(page, 'Casa Almendra'));
    await getRow(page, 'Casa Almendra').click();
    await inspectState('Artist', getRow(page, 'Mañana Será'));
    await getRow(page, 'Azotea').click();
    await inspectState('Album', getRow(page, `Casa Almendra, ${t('library.goTo.artist')}`));
    await getButton(page, t('common.moreActionsFor', { name: 'Ropa Tendida' })).click();
    await inspectDialog('Song menu');
    await closeDialog(page);
    await getButton(page, t('common.back')).click();
    await getButton(page, t('common.back')).click();

    await openDestination('library.sections.composers');
    await inspectState('Composers', getRow(page, 'Antonín Dvořák'));
    await getRow(page, 'Antonín Dvořák').click();
    await inspectState('Composer, long titles', getButton(page, /^Symphony No/));
  },

  async 'Other details'({ page, launchApp, t, inspectState, openDestination }) {
    await launchApp({ path: '/library/playlists' });
    await inspectState('Playlists', getRow(page, 'New Ideas'));
    await getRow(page, 'New Ideas').click();
    await inspectState('Playlist, empty', getHeading(page, t('library.empty.title')));
    await getButton(page, t('common.back')).click();

    await openDestination('library.sections.rentals');
    await inspectState('Rentals', getRow(page, 'The Last Projectionist'));
    await openDestination('library.sections.tvShows');
    await getRow(page, 'The Night Ferry').click();
    await inspectState('TV show', getRow(page, t('library.season', { number: 1 })));
    await getButton(page, t('common.back')).click();

    await openDestination('library.sections.podcasts');
    await getRow(page, 'Liner Notes Weekly').click();
    await inspectState('Podcast', getRow(page, 'Tape Hiss'));
  },

  async 'Library, unavailable'({ page, launchApp, t, inspectState, openDestination }) {
    const player = await launchApp({ profile: 'itunes10', path: '/library/radio' });
    await inspectState('Section, unavailable', getHeading(page, t('library.unavailable.title')));

    player.faults.replaceReply('/databases', { status: 500 });
    await openDestination('library.sections.albums');
    await inspectState('Section, error', getHeading(page, t('errors.loadFailedTitle')));

    player.faults.stall('/databases');
    await openDestination('library.sections.songs');
    await inspectState('Section, loading', getHeading(page, t('library.sections.songs')));
  },

  async Search({ page, launchApp, t, inspectState }) {
    const player = await launchApp({ path: '/search' });
    await inspectState('Search, start', getHeading(page, t('search.start.title')));

    const seeAllLabel = t('search.seeAllIn', { group: t('library.sections.songs') });
    await getSearchField(page).fill('light');
    await inspectState('Search, results', getButton(page, seeAllLabel));
    await getButton(page, seeAllLabel).click();
    await inspectState('Search, all songs', getButton(page, t('common.back')));
    await getButton(page, t('common.back')).click();

    await getButton(page, t('common.clearText')).click();
    await inspectState('Search, recent', getHeading(page, t('search.recent.title')));
    await getSearchField(page).fill('qqq');
    await inspectState('Search, no matches', getHeading(page, t('search.noMatches.title')));

    player.faults.replaceReply('/databases', { status: 500 });
    await getSearchField(page).fill('siesta');
    await inspectState('Search, error', getButton(page, t('common.retry')));
    player.faults.stall('/databases');
    await getSearchField(page).fill('ferry');
    await inspectState('Search, loading', page.getByRole('progressbar'));
  },
};
