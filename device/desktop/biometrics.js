import { Refusal } from '../../vault/refusal.js';

const ES256 = -7;
const RS256 = -257;

// Face or fingerprint through WebAuthn. Its PRF extension gives a secret only to a verified user, so the
// lock rests on that secret and not on a yes or no that a script could fake.
export function createBiometrics({ crypto, codec }) {
    const random = () => crypto.getRandomValues(new Uint8Array(32));
    const extensions = { prf: { eval: { first: codec.toUtf8('Foldaway app lock') } } };

    function secretOf(credential) {
        const bytes = credential.getClientExtensionResults().prf?.results?.first;
        return bytes && codec.toBase64(new Uint8Array(bytes));
    }

    async function askForSecret(handle) {
        const allowCredentials = [
            { type: 'public-key', id: codec.fromBase64(handle), transports: ['internal'] },
        ];
        const publicKey = { challenge: random(), allowCredentials, userVerification: 'required', extensions };
        return secretOf(await navigator.credentials.get({ publicKey }));
    }

    async function enroll() {
        const credential = await navigator.credentials.create({
            publicKey: {
                challenge: random(),
                rp: { name: 'Foldaway' },
                user: { id: random(), name: 'Foldaway app lock', displayName: 'Foldaway app lock' },
                pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
                authenticatorSelection: { authenticatorAttachment: 'platform', userVerification: 'required' },
                extensions,
            },
        });
        const handle = codec.toBase64(new Uint8Array(credential.rawId));
        // Some authenticators give the secret only when the new credential is first used.
        const canAsk = credential.getClientExtensionResults().prf?.enabled;
        const secret = secretOf(credential) ?? (canAsk && (await askForSecret(handle)));
        if (!secret) throw new Error('The authenticator has no PRF extension');
        return { handle, secret };
    }

    return {
        isAvailable: async () =>
            Boolean(await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable()),
        enroll: () =>
            enroll().catch((cause) => {
                if (cause.name === 'NotAllowedError') return null;
                const message = "This browser can't protect a key with your face or fingerprint";
                throw new Refusal('no_biometrics', message, { cause });
            }),
        // By design, a browser doesn't tell a cancelled prompt from a credential that is gone.
        reveal: async (handle) => ({ secret: await askForSecret(handle).catch(() => null) }),
    };
}
