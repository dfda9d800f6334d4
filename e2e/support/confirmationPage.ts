import type { ConfirmationLink } from '../../src/store/api/generatedApi';
import type { Plant } from './plant';

/** Records a pending delivery of three items and issues its link as the technician. */
export async function createLinkedDelivery(plant: Plant) {
  const file = await plant.addEmployee('João Pereira');
  const delivery = await file.deliverItems(-1, ['nitrileGloves', 'boots', 'earPlugs'], {
    isPending: true,
  });
  const { url } = await plant.technicianApi
    .forCompany(plant.company.id)
    .post<ConfirmationLink>(`/deliveries/${delivery.id}/confirmation-links`);
  return { file, delivery, url };
}
