import type {PlaceCatalog} from 'scripts/gazetteer/placeCatalog';

const NICKNAMES: [name: string, stateCode: string, nicknames: string[]][] = [
  ['Albuquerque', 'NM', ['ABQ']],
  ['Atlanta', 'GA', ['ATL']],
  ['Austin', 'TX', ['ATX']],
  ['Charlotte Amalie', 'VI', ['St. Thomas']],
  ['Cruz Bay', 'VI', ['St. John']],
  ['Dallas', 'TX', ['DFW', 'Dallas-Fort Worth']],
  ['Fort Worth', 'TX', ['DFW']],
  ['Hagåtña', 'GU', ['Agana']],
  ['Jacksonville', 'FL', ['Jax']],
  ['Kailua-Kona', 'HI', ['Kona']],
  ['Kansas City', 'KS', ['KC', 'KCK']],
  ['Kansas City', 'MO', ['KC', 'KCMO']],
  ['Las Vegas', 'NV', ['Vegas']],
  ['Los Angeles', 'CA', ['LA']],
  ['Minneapolis', 'MN', ['Mpls']],
  ['New Orleans', 'LA', ['NOLA']],
  ['New York', 'NY', ['NY', 'NYC']],
  ['Oklahoma City', 'OK', ['OKC']],
  ['Philadelphia', 'PA', ['Philly']],
  ['Phoenix', 'AZ', ['PHX']],
  ['Portland', 'OR', ['PDX']],
  ['Salt Lake City', 'UT', ['SLC']],
  ['San Francisco', 'CA', ['SF']],
  ['St. Louis', 'MO', ['STL']],
  ['Twentynine Palms', 'CA', ['29 Palms']],
  ['Washington', 'DC', ['DC']],
];

export function addNicknames(catalog: PlaceCatalog): void {
  for (const [name, stateCode, nicknames] of NICKNAMES) {
    for (const place of catalog.findByName({name, stateCode})) {
      nicknames.forEach(nickname => catalog.addAlias(place, nickname));
    }
  }
}
