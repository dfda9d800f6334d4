import type { StaffScreenProps, StaffStackParams } from '../../navigation/types';

const FLOW_ROUTE_NAMES: (keyof StaffStackParams)[] = ['DeliveryForm', 'Signature'];

type FlowNavigation = Pick<
  StaffScreenProps<'Signature'>['navigation'],
  'getState' | 'pop' | 'navigate'
>;

/** Closes every screen of the delivery and shows the PPE file, reusing it when it is underneath. */
export function finishDeliveryFlow(
  navigation: FlowNavigation,
  employeeId: string,
  linkDeliveryId?: string,
): void {
  const { routes } = navigation.getState();
  navigation.pop(routes.filter(route => FLOW_ROUTE_NAMES.includes(route.name)).length);
  navigation.navigate('PpeFile', { employeeId, linkDeliveryId });
}
