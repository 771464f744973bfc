import RecentlyDeleted from './recently_deleted.js';

export default [{ name: 'RecentlyDeleted', path: 'recently-deleted', component: RecentlyDeleted }];
