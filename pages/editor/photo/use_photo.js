import { useEffect, useState } from 'react';
import { useParts, useVault, useVaultValue } from '../../../components/app_context.js';

// A note's photo, open only in memory: {status: 'none' | 'loading' | 'downloading' | 'failed' | 'ready', uri}.
export function usePhoto(noteId) {
    const { photos } = useParts();
    const vault = useVault();
    const photoId = useVaultValue(() => vault.entry(noteId)?.photoId);
    const [read, setRead] = useState(null);

    useEffect(() => {
        if (!photoId) return undefined;
        let isWanted = true;
        let shown = null;

        function stop() {
            isWanted = false;
            unsubscribe();
        }

        async function load() {
            const photo = await vault.readPhoto(noteId).catch(() => null);
            if (!isWanted) return;
            if (photo?.bytes) {
                stop();
                shown = photos.show(photo.bytes);
                setRead({
                    photoId,
                    status: 'ready',
                    uri: shown.uri,
                    width: photo.width,
                    height: photo.height,
                });
            } else {
                setRead({ photoId, status: photo ? 'downloading' : 'failed' });
            }
        }

        // The bytes sync after the note, so look again at each change until they are here.
        const unsubscribe = vault.subscribe(load);
        load();
        return () => {
            stop();
            shown?.release();
        };
    }, [photos, vault, noteId, photoId]);

    if (!photoId) return { status: 'none' };
    return read?.photoId === photoId ? read : { status: 'loading' };
}
