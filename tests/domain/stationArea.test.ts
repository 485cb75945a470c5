import { getAreaName } from '../../src/domain/stationArea';

test.each([
  ['14 Ring Road, Amaltas Nagar', 'Amaltas Nagar'],
  ['Survey No 38, Palash Layout, Ring Road', 'Palash Layout'],
  ['No 16/B, Lakeview Road', 'Lakeview Road'],
  ['No 35 Neem Thottam, Lakeview Road', 'Neem Thottam'],
  ['14 Lakeview Road', 'Lakeview Road'],
  ['100 Feet Road', '100 Feet Road'],
  ['5th Main Road', '5th Main Road'],
  ['Radial Road No 7, Block E', 'Radial Road No 7'],
  ['Delhi Tulsi Road, NH 19, KM Stone 18', 'Delhi Tulsi Road'],
  ['NH 48', 'NH 48'],
  ['Vill. Kesarpur, Tehsil Amaltas', 'Kesarpur'],
  ['Sector 11, South West Delhi', 'Sector 11'],
  ['Near Tulsi Hospital, Lakeview Road', 'Lakeview Road'],
  ['Plot No 2, Opp. Tulsi Hospital', 'Opp. Tulsi Hospital'],
  ['पलाश नगर', 'पलाश नगर'],
  ['Khasra No 84/85/3', ''],
  ['Delhi - New Delhi', ''],
  ['', ''],
])('the area of %p in New Delhi is %p', (address, expectedName) => {
  expect(getAreaName({ address, city: 'New Delhi', state: 'Delhi' })).toBe(expectedName);
});
