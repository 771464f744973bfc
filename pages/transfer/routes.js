import LazyTransfer from './lazy_transfer.js';

export default [{ name: 'Transfer', path: 'import-and-export', component: LazyTransfer }];
