import {
  changeNotificationPermission,
  selectNotificationPermission,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { showErrorToast } from '../form';

export function useNotificationPermission() {
  const dispatch = useAppDispatch();
  return {
    permission: useAppSelector(selectNotificationPermission),
    changePermission: () => dispatch(changeNotificationPermission()).catch(showErrorToast),
  };
}
