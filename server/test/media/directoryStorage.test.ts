import { createDirectoryStorage } from '../../src/media/directoryStorage.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { defineStorageContractTests } from './storageContract.js';

defineStorageContractTests(createDirectoryStorage(await createTemporaryDirectory()));
