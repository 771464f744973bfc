import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';
import { useParts, useSession, useVault } from '../../../components/app_context.js';
import { useDialogs } from '../../../components/use_dialogs.js';

const REPLACE = {
    title: 'Replace the photo?',
    message: 'A note holds one photo. The one that is there now will be deleted.',
    confirmLabel: 'Replace',
};

// Takes a photo from the picker, or one dropped or pasted on `view`.
export function useAttachPhoto(writing, view) {
    const { photos } = useParts();
    const session = useSession();
    const vault = useVault();
    const dialogs = useDialogs();
    const [isPreparing, setPreparing] = useState(false);
    const [isHovering, setHovering] = useState(false);

    // The file is read first, so that one which isn't a photo never gets as far as the question.
    async function attach(offer) {
        setPreparing(true);
        const photo = await offer().finally(() => setPreparing(false));
        if (vault.entry(writing.getState().id)?.hasPhoto && !(await dialogs.confirm(REPLACE))) return;
        await writing.ensureStored();
        await vault.setPhoto(writing.getState().id, photo);
    }

    async function explainDenial(error) {
        if (error.code !== 'photo_access') throw error;
        const question = { title: 'Photos', message: error.message, confirmLabel: 'Open Settings' };
        if (await dialogs.confirm(question)) await Linking.openSettings();
    }

    const pick = () =>
        dialogs.attempt(async () => {
            const offer = await session.duringPrompt(photos.pick).catch(explainDenial);
            if (offer) await attach(offer);
        });

    const receive = useEffectEvent((offer) => dialogs.attempt(() => attach(offer)));
    useEffect(
        () => photos.receive?.(view.current, { onOffer: (offer) => receive(offer), onHover: setHovering }),
        [photos, view],
    );

    return { pick, isPreparing, isHovering };
}
