import uuid from 'react-native-uuid';

import { RECORD_TYPES } from '@/utils/records/recordTypes';
import { mergeFields } from '@/utils/records/stampedFields';

import * as memoryKeyValueStore from '../../fakes/memoryKeyValueStore';
import { CLOUD_FACTORIES } from '../../support/cloudFactories';
import { runSimulation } from './simulation/simulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 120);
const TIMEOUT_PER_RUN_MS = 2000;

// Runs rotate through the three stores.
async function runSeeds(runCount) {
  const storeNames = Object.keys(CLOUD_FACTORIES);
  for (let seed = 0; seed < runCount; seed++) {
    let idCount = 0;
    uuid.v4 = () => `id${idCount++}`;

    const storeName = storeNames[seed % storeNames.length];
    await runSimulation(seed, CLOUD_FACTORIES[storeName]()).catch((error) => {
      throw new Error(`seed=${seed}, store=${storeName}: ${error.message}`, { cause: error });
    });
  }
}

afterEach(() => jest.restoreAllMocks());

it(
  `converges with nothing lost, doubled or revived in ${RUN_COUNT} runs`,
  async () => {
    await expect(runSeeds(RUN_COUNT)).resolves.toBeUndefined();
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS
);

it('fails when the newer version wins whole', async () => {
  jest.spyOn(RECORD_TYPES.item, 'mergeVersions').mockImplementation((first, second) => {
    if (first.updatedAt === second.updatedAt) return mergeFields(first, second);
    return first.updatedAt > second.updatedAt ? first : second;
  });
  await expect(runSeeds(30)).rejects.toThrow(/wrong (title|when|color|done)/);
});

it('fails when the journal is not written', async () => {
  const { createMemoryKeyValueStore } = memoryKeyValueStore;
  jest.spyOn(memoryKeyValueStore, 'createMemoryKeyValueStore').mockImplementation(() => {
    const store = createMemoryKeyValueStore();
    return { ...store, set: (key, value) => key !== 'journal' && store.set(key, value) };
  });
  await expect(runSeeds(30)).rejects.toThrow(/partially|unsent|diverge/);
});
