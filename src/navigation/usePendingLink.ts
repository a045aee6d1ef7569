import { CommonActions, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../api/accounts';
import { useOptionalActiveAccountId } from '../context/ActiveAccountIdContext';
import { useToast } from '../context/ToastContext';
import { accountSelected } from '../store/activeAccountSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { linkHandled } from '../store/pendingLinkSlice';
import { type AccountLink, isAccountLink } from './appLinks';
import { navigationRef } from './navigationRef';

/** Opens the pending link as soon as the navigator is ready and contains the link's route. */
export function usePendingLink(isNavigatorReady: boolean): void {
  const link = useAppSelector(state => state.pendingLink.link);
  const dispatch = useAppDispatch();
  useAccountLink(isNavigatorReady);

  useEffect(() => {
    if (
      !link ||
      isAccountLink(link) ||
      !isNavigatorReady ||
      !navigationRef.getRootState()?.routeNames.includes(link.name)
    ) {
      return;
    }
    navigationRef.dispatch(
      CommonActions.navigate(link.name, link.params, { pop: true }),
    );
    // An invitation stays pending until its screen closes, so that it reopens after sign-in.
    if (link.name !== 'InvitationJoin') {
      dispatch(linkHandled());
    }
  }, [link, isNavigatorReady, dispatch]);
}

function createNavigationAction(link: AccountLink) {
  switch (link.name) {
    case 'DocumentDetail':
      return StackActions.push(link.name, {
        documentId: link.params.documentId,
      });
    case 'InvoiceDetail':
      return StackActions.push(link.name, { invoiceId: link.params.invoiceId });
    case 'BankAccounts':
      return CommonActions.navigate(link.name);
    case 'Postbox':
    case 'Invoices':
      return CommonActions.navigate(
        'Tabs',
        { screen: link.name },
        { pop: true },
      );
  }
}

/** Opens a link into an account, after switching to that account, which remounts the navigator. */
function useAccountLink(isNavigatorReady: boolean): void {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const link = useAppSelector(state => state.pendingLink.link);
  const dispatch = useAppDispatch();
  const activeAccountId = useOptionalActiveAccountId();
  const { data: accounts } = useAccounts();

  useEffect(() => {
    if (!link || !isAccountLink(link) || !isNavigatorReady || !accounts) {
      return;
    }
    const { accountId } = link.params;
    if (accountId === activeAccountId) {
      navigationRef.dispatch(createNavigationAction(link));
      dispatch(linkHandled());
    } else if (accounts.some(({ id }) => id === accountId)) {
      dispatch(accountSelected(accountId));
    } else {
      showErrorToast(t('errors.codes.account_not_found'));
      dispatch(linkHandled());
    }
  }, [
    link,
    isNavigatorReady,
    accounts,
    activeAccountId,
    dispatch,
    showErrorToast,
    t,
  ]);
}
