import { Builder, ByteBuffer } from 'flatbuffers';

type Kind = 'int8' | 'int32' | 'string' | 'bytes' | 'ints';
type Table = Record<string, unknown>;

/**
 * A FlatBuffers table's fields, in the order of its schema. `[layout]` is a
 * vector of tables; a function picks a union's layout from the earlier fields.
 */
export type Layout = {
  [field: string]: Kind | [Layout] | ((table: Table) => Layout);
};

function readTable(file: ByteBuffer, start: number, layout: Layout): Table {
  const table: Table = {};
  Object.entries(layout).forEach(([name, kind], slot) => {
    const offset = file.__offset(start, 4 + 2 * slot);
    if (offset === 0) return;
    const at = start + offset;
    const items = <Item>(read: (position: number) => Item) =>
      Array.from({ length: file.__vector_len(at) }, (_, index) =>
        read(file.__vector(at) + 4 * index),
      );
    const child = (position: number, of: Layout) =>
      readTable(file, file.__indirect(position), of);

    if (kind === 'int8') table[name] = file.readInt8(at);
    else if (kind === 'int32') table[name] = file.readInt32(at);
    else if (kind === 'string') table[name] = file.__string(at);
    else if (kind === 'ints') table[name] = items((p) => file.readInt32(p));
    else if (kind === 'bytes') {
      const first = file.__vector(at);
      table[name] = file.bytes().slice(first, first + file.__vector_len(at));
    } else if (Array.isArray(kind))
      table[name] = items((p) => child(p, kind[0]));
    else table[name] = child(at, kind(table));
  });
  return table;
}

/** TFLite maps weights in place, and its schema asks for this alignment. */
const BYTES_ALIGNMENT = 16;

function writeTable(file: Builder, table: Table, layout: Layout): number {
  const vector = (items: number[], add: (item: number) => void) => {
    file.startVector(4, items.length, 4);
    [...items].reverse().forEach(add);
    return file.endVector();
  };
  const write = (kind: Layout[string], value: unknown): number => {
    if (kind === 'int8' || kind === 'int32') return value as number;
    if (kind === 'string') return file.createString(value as string);
    if (kind === 'ints')
      return vector(value as number[], (item) => file.addInt32(item));
    if (kind === 'bytes') {
      file.prep(BYTES_ALIGNMENT, (value as Uint8Array).length);
      return file.createByteVector(value as Uint8Array);
    }
    if (!Array.isArray(kind))
      return writeTable(file, value as Table, kind(table));
    return vector(
      (value as Table[]).map((item) => writeTable(file, item, kind[0])),
      (item) => file.addOffset(item),
    );
  };

  // A table's children have to be written before the table is begun.
  const fields = Object.entries(layout).flatMap(([name, kind], slot) =>
    table[name] === undefined
      ? []
      : [{ slot, kind, value: write(kind, table[name]) }],
  );
  file.startObject(Object.keys(layout).length);
  for (const { slot, kind, value } of fields) {
    if (kind === 'int8') file.addFieldInt8(slot, value, null);
    else if (kind === 'int32') file.addFieldInt32(slot, value, null);
    else file.addFieldOffset(slot, value, 0);
  }
  return file.endObject();
}

export function decode(bytes: Uint8Array, layout: Layout): Table {
  const file = new ByteBuffer(bytes);
  return readTable(file, file.__indirect(0), layout);
}

export function encode(
  root: Table,
  layout: Layout,
  identifier: string,
): Uint8Array {
  const file = new Builder();
  file.finish(writeTable(file, root, layout), identifier);
  return file.asUint8Array();
}
