import { getFindingContext } from '../findings/findingCipher';
import { getLabelContext } from '../shares/shares';

export interface EncryptedColumn {
  table: string;
  name: string;
  userIdColumn: string;
  idColumn: string;
  /** The `context` with which the value in row `id` is encrypted. */
  getContext: (id: string) => string;
}

export const ENCRYPTED_COLUMNS: EncryptedColumn[] = [
  {
    table: 'finding_images',
    name: 'encrypted_image',
    userIdColumn: 'user_id',
    idColumn: 'finding_id',
    getContext: id => getFindingContext(id, 'image'),
  },
  {
    table: 'findings',
    name: 'encrypted_details',
    userIdColumn: 'user_id',
    idColumn: 'id',
    getContext: id => getFindingContext(id, 'details'),
  },
  {
    table: 'findings',
    name: 'encrypted_thumbnail',
    userIdColumn: 'user_id',
    idColumn: 'id',
    getContext: id => getFindingContext(id, 'thumbnail'),
  },
  {
    table: 'shares',
    name: 'encrypted_recipient_label',
    userIdColumn: 'owner_id',
    idColumn: 'id',
    getContext: getLabelContext,
  },
];
