import { CommonActions, StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { type Account, useAccounts } from '../api/accounts';
import { useOptionalActiveAccountId } from '../context/ActiveAccountIdContext';
import { useSheetHost } from '../context/SheetContext';
import { useToast } from '../context/ToastContext';
import { accountSelected } from '../store/activeAccountSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { linkHandled, linkReceived } from '../store/pendingLinkSlice';
import { type AccountLink, isAccountLink } from './appLinks';
import { navigationRef } from './navigationRef';

/** Opens the pending link once `canNavigate` is true and the navigator contains the link's route. */
export function usePendingLink(canNavigate: boolean): void {
  const link = useAppSelector(state => state.pendingLink.link);
  const dispatch = useAppDispatch();
  const { closeUnchangedSheets } = useSheetHost();
  useAccountLink(canNavigate);

  useEffect(() => {
    if (
      !link ||
      isAccountLink(link) ||
      !canNavigate ||
      !navigationRef.getRootState()?.routeNames.includes(link.name)
    ) {
      return;
    }
    closeUnchangedSheets();
    navigationRef.dispatch(
      CommonActions.navigate(link.name, link.params, { pop: true }),
    );
    // An invitation stays pending until its screen closes, so that it reopens after sign-in.
    if (link.name !== 'InvitationJoin') {
      dispatch(linkHandled());
    }
  }, [link, canNavigate, closeUnchangedSheets, dispatch]);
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
function useAccountLink(canNavigate: boolean): void {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { closeUnchangedSheets, confirmLeave } = useSheetHost();
  const link = useAppSelector(state => state.pendingLink.link);
  const dispatch = useAppDispatch();
  const activeAccountId = useOptionalActiveAccountId();
  const accountsQuery = useAccounts();
  const hasAccounts = accountsQuery.data !== undefined;

  async function switchAccount(accountLink: AccountLink) {
    const { accountId } = accountLink.params;
    const isLinked = ({ id }: Account) => id === accountId;
    // The cached list lacks an account that the user has joined on another device.
    const { data: accounts, error } = accountsQuery.data?.some(isLinked)
      ? accountsQuery
      : await accountsQuery.refetch();
    if (!accounts?.some(isLinked)) {
      showErrorToast(error ?? t('errors.codes.account_not_found'));
      return;
    }
    confirmLeave(() => {
      dispatch(accountSelected(accountId));
      dispatch(linkReceived(accountLink));
    });
  }

  const openLink = useEffectEvent((accountLink: AccountLink) => {
    dispatch(linkHandled());
    if (accountLink.params.accountId === activeAccountId) {
      closeUnchangedSheets();
      navigationRef.dispatch(createNavigationAction(accountLink));
    } else {
      switchAccount(accountLink);
    }
  });

  useEffect(() => {
    if (link && isAccountLink(link) && canNavigate && hasAccounts) {
      openLink(link);
    }
  }, [link, canNavigate, hasAccounts]);
}
