import { register } from 'node:module';
import { parseArgs } from 'node:util';
import { FAULTS } from './planted_faults.js';

const { values } = parseArgs({
    options: {
        seed: { type: 'string', default: '1' },
        runs: { type: 'string', default: '200' },
        plant: { type: 'string' },
    },
});
if (
    ![values.seed, values.runs].every((text) => /^\d+$/.test(text)) ||
    (values.plant && !FAULTS[values.plant])
) {
    console.error(`Usage: npm run fuzz -- --seed S --runs N [--plant ${Object.keys(FAULTS).join('|')}]`);
    process.exit(2);
}
if (values.plant) register('./planted_faults.js', import.meta.url, { data: values.plant });
const { runSchedule } = await import('./schedule.js');

const [firstSeed, runs] = [Number(values.seed), Number(values.runs)];
const totals = { actions: 0, texts: 0, copies: 0 };
for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
    try {
        for (const [name, count] of Object.entries(await runSchedule(seed))) totals[name] += count;
    } catch (error) {
        console.error(`${error.log.join('\n')}\n\n${error.stack}\n\nFailed at seed ${seed}`);
        process.exit(1);
    }
}
console.log(
    `${runs} schedules clean from seed ${firstSeed}: ${totals.actions} actions, ${totals.texts} texts and photos, ${totals.copies} conflict copies`,
);
