import { officeStaff } from '../access/roles';
import { recordOperations } from '../operations/recordOperations';

const { create, update } = recordOperations('accounts', { roles: officeStaff });

export const accountWrites = { create, update };
