import type { Language } from './Language';

export const finnish: Language = {
  words: {
    due: 'maksettava, maksettavaa, loppusumma',
    total: 'yhteensä, yht, summa, verollinen, brutto',
    subtotal: 'välisumma',
    net: 'veroton, netto',
    vat: 'alv, vero, arvonlisävero',
    including: 'sis, sisältäen',
    excluding: 'ilman',
    ofWhich: 'josta, sisältää',
    rounding: 'pyöristys',
    tip: 'tippi, juomaraha, palveluraha',
    fee: 'palvelumaksu, toimitusmaksu',
    discount: 'alennus, alennukset, säästit',
    cash: 'käteinen, käteisellä, maksettu, annettu, lahjakortti',
    card: 'kortti, pankkikortti, luottokortti, maksukortti, korttimaksu, veloitus',
    amount: 'hinta, osto',
    change: 'takaisin, vaihtoraha',
    withdrawal: 'käteisnosto, nosto',
    otherFigure: 'bonus, bonukseen, bonusostot, pisteet, kerryttävät, saldo',
    refund: 'palautus, hyvitys, palautuskuitti',
    date: 'pvm, päivä, päivämäärä, päiväys',
    startDate: 'saapuminen, tulopäivä, alkoi',
    endDate: 'lähtö, lähtöpäivä, päättyi',
    otherDate: 'voimassa, eräpäivä, asti',
    heading:
      'kuitti, kopio, lasku, kassa, myyjä, pöytä, y tunnus, puh, puhelin, avoinna, kiitos, tervetuloa, asiakas',
    welcome: 'tervetuloa',
    trade: 'ravintola, kahvila, hotelli, apteekki, leipomo, taksi',
    common: 'käynnistä, uudelleen, kpl, korttitapahtuma, viite',
  },
  months:
    'tammikuuta, helmikuuta, maaliskuuta, huhtikuuta, toukokuuta, kesäkuuta, heinäkuuta, elokuuta, syyskuuta, lokakuuta, marraskuuta, joulukuuta',
  markedLetters: 'äö',
  street: /\b[a-z]*(katu|tie|kuja|tori|vayla|aukio|esplanadi|bulevardi) ?\d/,
};
