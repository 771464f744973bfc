import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { useEffect } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { createNewNoteLink, parseLink } from '../../extensions/links/links.js';
import { createPendingLink } from '../../extensions/links/pending_link.js';

// On Android, expo-sharing signals a share intent with this URL and keeps the payload in memory.
const SHARE_URL = 'foldaway://expo-sharing';

function consumeSharedText() {
    const texts = getSharedPayloads()
        .filter(({ shareType }) => shareType === 'text' || shareType === 'url')
        .map(({ value }) => value);
    clearSharedPayloads();
    return texts.length > 0 ? createNewNoteLink('', texts.join('\n')) : { action: 'empty-share' };
}

export function listenForLinks() {
    const pendingLink = createPendingLink();

    function handleUrl(url) {
        const isShare = Platform.OS === 'android' && url === SHARE_URL;
        pendingLink.setLink(isShare ? consumeSharedText() : parseLink(url));
    }

    // Android can create a new activity in a running JavaScript runtime, and emits no 'url' event for its
    // intent. Each activity mounts the root component, so the initial URL is read on mount.
    function InitialUrlReader({ children }) {
        useEffect(() => {
            Linking.getInitialURL().then(handleUrl);
        }, []);
        return children;
    }

    AppRegistry.setWrapperComponentProvider(() => InitialUrlReader);
    Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return pendingLink;
}
