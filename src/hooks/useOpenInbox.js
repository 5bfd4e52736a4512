import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import useOpenTab from './useOpenTab';

/** Returns `openInbox()`, which shows the unread rows; see `useOpenTab`. */
export default function useOpenInbox() {
  const openTab = useOpenTab(useNavigation());
  return useCallback(() => openTab('Inbox'), [openTab]);
}
