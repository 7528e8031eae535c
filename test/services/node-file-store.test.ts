import { describeFileStoreContract } from '../file-store-contract';
import { createTestServices } from './create-test-services';

describeFileStoreContract(() => createTestServices().fileStore);
