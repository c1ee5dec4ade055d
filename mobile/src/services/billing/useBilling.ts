import { accountSchema } from '@weektide/core/api/account';
import { fetchAccount } from '../api/accountApi';
import { useServices } from '../services';
import { useSession } from '../session/sessionContext';
import { createBilling, type Billing } from './billing';

export function useBilling(): Billing {
  const { storeClient, reportError } = useServices();
  const { http, userId } = useSession();
  return createBilling({
    storeClient,
    userId,
    reportError,
    getAccount: () => fetchAccount(http),
    submitPurchase: async (request) =>
      accountSchema.parse((await http.post('/billing/purchases', request)).data),
  });
}
