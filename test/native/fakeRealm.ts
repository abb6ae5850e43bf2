import sortBy from 'lodash/sortBy';

export const realmFiles = new Map<string, { encryptionKey: string; objectsById: Map<string, object> }>();

const QUERY_OPERATORS = {
  '==': (value, argument) => value === argument,
  '>=': (value, argument) => value >= argument,
  '<': (value, argument) => value < argument,
  BEGINSWITH: (value, argument) => value.startsWith(argument),
};

function createResults(objects) {
  return Object.assign([...objects], {
    filtered(query, argument) {
      const [property, operator] = query.split(' ');
      return createResults(objects.filter(object => QUERY_OPERATORS[operator](object[property], argument)));
    },
    sorted: property => createResults(sortBy(objects, property)),
  });
}

/** The part of Realm's API that the adapter calls. It tests the adapter's logic, not Realm's behaviour. */
export class FakeRealm {
  static UpdateMode = { Modified: 'modified' };
  static exists = ({ path }) => realmFiles.has(path);
  static deleteFile = ({ path }) => realmFiles.delete(path);

  private readonly objectsById: Map<string, object>;
  private isInTransaction = false;

  constructor({ path, encryptionKey }) {
    const file = realmFiles.get(path) ?? { encryptionKey: String(encryptionKey), objectsById: new Map() };
    if (encryptionKey.byteLength !== 64 || file.encryptionKey !== String(encryptionKey)) {
      throw new Error(`encryptionKey does not decrypt ${path}`);
    }
    realmFiles.set(path, file);
    this.objectsById = file.objectsById;
  }

  write(applyWrites) {
    this.isInTransaction = true;
    applyWrites();
    this.isInTransaction = false;
  }

  objects() {
    return createResults([...this.objectsById.values()]);
  }

  objectForPrimaryKey(_type, id) {
    return this.objectsById.get(id) ?? null;
  }

  create(_type, object, updateMode) {
    this.assertInTransaction();
    if (this.objectsById.has(object.id) && updateMode !== FakeRealm.UpdateMode.Modified) {
      throw new Error(`The primary key ${object.id} exists`);
    }
    this.objectsById.set(object.id, object);
  }

  delete(objectOrResults) {
    this.assertInTransaction();
    [objectOrResults].flat().forEach(object => this.objectsById.delete(object.id));
  }

  private assertInTransaction() {
    if (!this.isInTransaction) {
      throw new Error('Cannot modify objects outside of a write transaction');
    }
  }
}
