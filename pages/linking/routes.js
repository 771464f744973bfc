import Join from './join.js';
import LinkDevice from './link_device.js';
import NewPhrase from './new_phrase.js';
import ReplaceKey from './replace_key.js';
import TurnOnSync from './turn_on_sync.js';

export default [
    { name: 'TurnOnSync', path: 'sync/turn-on', component: TurnOnSync },
    { name: 'LinkDevice', path: 'sync/link', component: LinkDevice },
    { name: 'Join', path: 'sync/join', component: Join },
    { name: 'ReplaceKey', path: 'sync/replace-key', component: ReplaceKey },
    { name: 'NewPhrase', path: 'sync/new-phrase', component: NewPhrase },
];
