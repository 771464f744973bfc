// Serializes all of the origin's storage into one string. Binary values are decoded as Latin-1.
export const dumpStorage = (page) =>
    page.evaluate(async () => {
        const awaitRequest = (request) =>
            new Promise((resolve, reject) => {
                request.onsuccess = () => resolve(request.result);
                request.onerror = () => reject(request.error);
            });

        function serializeValue(value) {
            if (value instanceof CryptoKey) return `CryptoKey(extractable: ${value.extractable})`;
            if (value instanceof ArrayBuffer || ArrayBuffer.isView(value)) {
                return Array.from(new Uint8Array(value), (byte) => String.fromCharCode(byte)).join('');
            }
            if (value && typeof value === 'object') {
                return Object.entries(value).flat().map(serializeValue).join('\n');
            }
            return String(value);
        }

        const values = [
            { ...localStorage },
            { ...sessionStorage },
            document.cookie,
            history.state,
            location.href,
        ];
        for (const { name } of await indexedDB.databases()) {
            const database = await awaitRequest(indexedDB.open(name));
            for (const storeName of database.objectStoreNames) {
                const store = database.transaction(storeName).objectStore(storeName);
                values.push(await Promise.all([store.getAllKeys(), store.getAll()].map(awaitRequest)));
            }
            database.close();
        }
        for (const cacheName of await caches.keys()) {
            const cache = await caches.open(cacheName);
            values.push((await cache.keys()).map((request) => request.url));
        }
        return serializeValue(values);
    });

// Truncates each value in the app's store whose key contains `keySubstring`, and returns their count.
export const corruptStoredValues = (page, keySubstring) =>
    page.evaluate(async (substring) => {
        const database = await new Promise((resolve) => {
            indexedDB.open('foldaway').onsuccess = (event) => resolve(event.target.result);
        });
        const [storeName] = database.objectStoreNames;
        const transaction = database.transaction(storeName, 'readwrite');
        let corruptedCount = 0;
        transaction.objectStore(storeName).openCursor().onsuccess = (event) => {
            const cursor = event.target.result;
            if (cursor?.key.includes(substring)) {
                cursor.update(cursor.value.slice(0, -8));
                corruptedCount += 1;
            }
            cursor?.continue();
        };
        await new Promise((resolve) => transaction.addEventListener('complete', resolve));
        database.close();
        return corruptedCount;
    }, keySubstring);
