import { useNavigation } from '@react-navigation/native';
import { openReturnDetail } from '../hooks/returnNavigation';
import { useReminders } from '../hooks/useReminders';

/** Runs the work that follows the store on every screen. Mounted once navigation is ready. */
export function BackgroundTasks() {
  const navigation = useNavigation();
  useReminders({ onOpenReturn: (returnId) => openReturnDetail(navigation, returnId) });
  return null;
}
