// Deflate expands up to 1,032 times, so this input step bounds the output of one step to about 16 MB.
const INPUT_STEP_SIZE = 16 * 1024;

// Pipes `chunks` through `Decompressor`, which is fflate's Inflate or Gunzip.
export async function* decompressChunks(Decompressor, chunks, checkpoint) {
    const output = [];
    const decompressor = new Decompressor((bytes) => output.push(bytes));
    for await (const chunk of chunks) {
        for (let offset = 0; offset < chunk.length; offset += INPUT_STEP_SIZE) {
            decompressor.push(chunk.subarray(offset, offset + INPUT_STEP_SIZE));
            yield* output.splice(0);
            await checkpoint();
        }
    }
    decompressor.push(new Uint8Array(0), true);
    yield* output;
}
