/** Well-known neighbourhoods of the sample towns, at approximate positions. No sample outlet has these PIN codes. */
const OFFICES: [name: string, pincode: number, lat: number, lng: number][] = [
  ['HSR Layout', 560102, 12.91, 77.64],
  ['Indiranagar', 560038, 12.97, 77.64],
  ['Jayanagar', 560041, 12.93, 77.58],
  ['Koramangala', 560034, 12.93, 77.62],
  ['Whitefield', 560066, 12.97, 77.75],
  ['Andheri', 400058, 19.12, 72.85],
  ['Powai', 400076, 19.12, 72.91],
  ['Kothrud', 411038, 18.51, 73.81],
  ['Viman Nagar', 411014, 18.57, 73.91],
  ['Lajpat Nagar', 110024, 28.57, 77.24],
  ['Rohini', 110085, 28.72, 77.11],
  ['Adyar', 600020, 13.01, 80.25],
  ['Velacheri', 600042, 12.98, 80.22],
  ['Gachibowli', 500032, 17.44, 78.35],
  ['Ballygunge', 700019, 22.53, 88.37],
  ['Indira Nagar', 226016, 26.88, 80.99],
];

/** The offices as a file of India Post's directory. */
export function formatPostOffices(): string {
  const rows = OFFICES.map(([name, ...cells]) => [`${name} S.O`, 'SO', ...cells].join());
  return ['officename,officetype,pincode,latitude,longitude', ...rows, ''].join('\n');
}
