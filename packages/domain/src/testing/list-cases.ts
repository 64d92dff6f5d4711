// One small register and what the asset list must answer on it, for the server and the device alike.

const id = (n: number) => `00000000-0000-7000-8000-${String(n).padStart(12, '0')}`;

const [plant, hall, bay, office] = [id(1), id(2), id(3), id(4)];
const [works, sales] = [id(11), id(12)];
const [machines, computers] = [id(21), id(22)];

export const LIST_REFERENCES = {
  locations: [
    { id: plant, name: 'Plant', parentId: null },
    { id: hall, name: 'Hall', parentId: plant },
    { id: bay, name: 'Bay', parentId: hall },
    { id: office, name: 'Office', parentId: null },
  ],
  departments: [
    { id: works, name: 'Works' },
    { id: sales, name: 'Sales' },
  ],
  categories: [
    { id: machines, name: 'Machines', defaultLifeMonths: 60 },
    { id: computers, name: 'Computers', defaultLifeMonths: 36 },
  ],
};

/** Bodies of `POST /assets` in USD, in the order of their last change. All are active. */
export const LIST_ASSETS = (
  [
    ['M-2', 'Fräse Größe 3', 'SN_77', machines, bay, works, '2021-03-31', '9000.00', 'good'],
    ['m-10', 'drill press', null, machines, hall, works, '2019-11-02', '950.50', 'poor'],
    ['C-1', 'Laptop 14"', 'ab-100%', computers, office, sales, '2024-06-01', '1200.00', 'new'],
    ['00420', 'Laptop 14"', 'XY 9', computers, office, works, '2024-06-01', '1200.00', 'good'],
    ['420', 'Écran', null, computers, plant, sales, '2022-01-15', '80.00', 'broken'],
    ['É-1', '旋盤', 'm-2b', machines, plant, works, '2020-02-29', '100000.00', 'fair'],
    ['Z-1', 'Drill', null, machines, bay, sales, '2023-08-09', '0.00', 'good'],
  ] as const
).map(([tag, name, serial, categoryId, locationId, departmentId, purchaseDate, cost, condition], n) => ({
  id: id(100 + n),
  ...{ tag, name, serial, categoryId, locationId, departmentId, purchaseDate, cost, condition },
  salvageValue: '0.00',
  usefulLifeMonths: 60,
}));

const BY_TAG = ['00420', '420', 'C-1', 'm-10', 'M-2', 'Z-1', 'É-1'];

const ORDERS = {
  tag: BY_TAG,
  name: ['Z-1', 'm-10', '420', 'M-2', '00420', 'C-1', 'É-1'],
  purchaseDate: ['m-10', 'É-1', 'M-2', '420', 'Z-1', '00420', 'C-1'],
  cost: ['Z-1', '420', 'm-10', '00420', 'C-1', 'M-2', 'É-1'],
  updatedAt: LIST_ASSETS.map(({ tag }) => tag),
};

/** Each query of `GET /assets`, and the tags it lists in order. */
export const LIST_CASES: { query: Record<string, string>; tags: string[] }[] = [
  { query: {}, tags: BY_TAG },
  ...Object.entries(ORDERS).flatMap(([sort, tags]) => [
    { query: { sort }, tags },
    { query: { sort: `-${sort}` }, tags: [...tags].reverse() },
  ]),
  { query: { q: '  ' }, tags: BY_TAG },
  { query: { q: 'DRILL' }, tags: ['m-10', 'Z-1'] },
  { query: { q: 'press dri' }, tags: ['m-10'] },
  { query: { q: 'drill z-1' }, tags: ['Z-1'] },
  { query: { q: 'frase grosse' }, tags: ['M-2'] },
  { query: { q: 'ÉCRAN' }, tags: ['420'] },
  { query: { q: 'e-1' }, tags: ['É-1'] },
  { query: { q: '盤' }, tags: ['É-1'] },
  { query: { q: 'm-2' }, tags: ['M-2', 'É-1'] },
  { query: { q: '420' }, tags: ['00420', '420'] },
  { query: { q: '%' }, tags: ['C-1'] },
  { query: { q: '_' }, tags: ['M-2'] },
  { query: { q: '14"' }, tags: ['00420', 'C-1'] },
  { query: { q: 'drillz' }, tags: [] },
  { query: { tag: '420' }, tags: ['420'] },
  { query: { tag: 'M-10' }, tags: ['m-10'] },
  { query: { tag: 'E-1' }, tags: [] },
  { query: { locationId: plant }, tags: ['420', 'm-10', 'M-2', 'Z-1', 'É-1'] },
  { query: { locationId: hall }, tags: ['m-10', 'M-2', 'Z-1'] },
  { query: { departmentId: sales }, tags: ['420', 'C-1', 'Z-1'] },
  { query: { categoryId: computers, sort: '-cost' }, tags: ['C-1', '00420', '420'] },
  { query: { condition: 'good' }, tags: ['00420', 'M-2', 'Z-1'] },
  { query: { status: 'active' }, tags: BY_TAG },
  { query: { status: 'disposed' }, tags: [] },
  {
    query: { locationId: hall, departmentId: works, categoryId: machines, q: 'r', sort: 'name' },
    tags: ['m-10', 'M-2'],
  },
];
