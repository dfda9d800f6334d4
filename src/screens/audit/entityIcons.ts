import type { IconName } from '../../components/ui';
import type { AuditEntity } from '../../domain/types';

export const ENTITY_ICONS: Record<AuditEntity, IconName> = {
  delivery: 'package-variant-closed-check',
  return: 'keyboard-return',
  status_change: 'account-switch-outline',
  confirmation_link: 'link-variant',
  employee: 'account-hard-hat-outline',
  ppe_item: 'hard-hat',
  kit: 'shield-account-outline',
  document: 'file-document-outline',
  acknowledgement: 'file-sign',
  invitation: 'email-outline',
  unit: 'factory',
  company: 'domain',
  audit_export: 'folder-zip-outline',
};

export const AUDIT_ENTITIES = Object.keys(ENTITY_ICONS).filter(
  (key): key is AuditEntity => key in ENTITY_ICONS,
);
