import { keyOf, phrasesOf, terms, wordsOf } from './terms.js';

/** The countries that grow coffee, by English name, with their other spellings on labels. */
export const COUNTRY_SPELLINGS = {
  Angola: '',
  Australia: '',
  Bolivia: 'Bolivian, Bolivien, Bolivie, Boliwia, 玻利维亚',
  Brazil: `Brazilian, Brasil, Brasilien, Brésil, Brasile, Brazilië, Brazylia, Brazília, Brasilia,
    巴西`,
  Burundi: 'Burundian, 布隆迪',
  Cameroon: 'Cameroun, Kamerun',
  China: 'Chine, Chiny',
  Colombia: `Colombian, Columbia, Kolumbien, Colombie, Kolumbia, Kolumbie, Colombiano, Kolombiya,
    哥伦比亚`,
  'Costa Rica': 'Costa Rican, Kostaryka, Kostarika, 哥斯达黎加',
  'Côte d’Ivoire': 'Ivory Coast',
  Cuba: 'Kuba',
  'DR Congo': 'Congo, Kongo, DRC, Democratic Republic of Congo, Democratic Republic of the Congo',
  'Dominican Republic': 'República Dominicana, Dominikanische Republik, Dominikana',
  Ecuador: 'Ecuadorian, Équateur, Ekwador, Ekvádor, 厄瓜多尔',
  'El Salvador': 'Salvador, Salvadoran, Salwador, 萨尔瓦多',
  Ethiopia: `Ethiopian, Äthiopien, Aethiopien, Éthiopie, Etiopia, Etiopie, Etiopien, Etiyopya,
    埃塞俄比亚, 衣索比亚`,
  Guatemala: 'Guatemalan, Gwatemala, 危地马拉',
  Haiti: '',
  Honduras: 'Honduran, 洪都拉斯',
  India: 'Indian, Indien, Inde, Indie',
  Indonesia: 'Indonesian, Indonesien, Indonésie, Indonezja, Indonézia, 印度尼西亚, 印尼',
  Jamaica: 'Jamaican, Jamaika, Jamaïque, 牙买加',
  Kenya: 'Kenyan, Kenia, Keňa, 肯尼亚',
  Laos: '',
  Madagascar: '',
  Malawi: '',
  Malaysia: '',
  Mexico: 'Mexican, Mexiko, Mexique, Messico, Meksyk, Mexic, 墨西哥',
  Myanmar: 'Burma',
  Nepal: '',
  Nicaragua: 'Nicaraguan, Nikaragua, 尼加拉瓜',
  Panama: 'Panamanian, 巴拿马',
  'Papua New Guinea': 'PNG, Papua Neuguinea, Papouasie, Papua Nowa Gwinea, Papua Nueva Guinea',
  Peru: 'Peruvian, Pérou, 秘鲁',
  Philippines: 'Philippine, Philippinen, Pilipinas',
  'Puerto Rico': '',
  Rwanda: 'Rwandan, Ruanda, 卢旺达',
  'Sri Lanka': '',
  Taiwan: '',
  Tanzania: 'Tanzanian, Tansania, Tanzanie, 坦桑尼亚',
  Thailand: 'Thaïlande, Tajlandia',
  'Timor-Leste': 'East Timor, Timor, Osttimor',
  Uganda: 'Ugandan, Ouganda, 乌干达',
  'United States': 'Hawaii, Hawaiian',
  Venezuela: '',
  Vietnam: 'Vietnamese, Wietnam, 越南',
  Yemen: 'Yemeni, Jemen, 也门',
  Zambia: 'Sambia',
  Zimbabwe: 'Simbabwe',
};

const LONGEST_COUNTRY_WORDS = 5;

const COUNTRY_BY_KEY = new Map(
  Object.entries(COUNTRY_SPELLINGS).flatMap(([country, others]) =>
    [country, ...terms(others)].map((spelling) => [keyOf(spelling), country]),
  ),
);

/** The coffee-growing countries that an origin text names, in English and in the text's order. */
export function countriesIn(origin) {
  const named = [...phrasesOf(wordsOf(origin), LONGEST_COUNTRY_WORDS)]
    .filter(({ key }) => COUNTRY_BY_KEY.has(key))
    .sort((a, b) => a.start - b.start);
  return [...new Set(named.map(({ key }) => COUNTRY_BY_KEY.get(key)))];
}
