/** Words by the part they play on a label. */
export const LABEL_WORDS = {
  // Says that the words beside it are a roaster's name.
  roastery: `Roasters, Roaster, Roastery, Roasting, Roasting Co, Roasting Company, Roastworks, Roasthouse,
    Coffee Co, Coffee Company, Coffee Works, Coffee Lab, Coffeehouse, Coffee Project, Coffee Supply,
    Coffee Makers, Coffee Traders, Coffee Merchants, Coffee Club, Coffee Bar, Coffee Shop, Coffee Studio,
    Coffee Brewers, Rösterei, Kaffeerösterei, Kaffeeröster, Röster, Kaffeemanufaktur, Privatrösterei,
    Torréfacteur, Torréfacteurs, Torréfaction, Brûlerie, Tostadores, Tostaduría, Tostador, Torrefação,
    Torrefazione, Koffiebranders, Koffiebranderij, Branderij, Kafferosteri, Rosteri, Kafferostare,
    Kaffebrenneri, Kafferisteri, Risteri, Paahtimo, Kahvipaahtimo, Palarnia, Palarnia Kawy, Pražírna,
    Pražiareň, Kávépörkölő, Prăjitorie`,
  coffee: `Coffee, Coffees, Kaffee, Café, Cafés, Caffè, Koffie, Kaffe, Kahvi, Kawa, Káva, Kávé, Cafea,
    Kahve, Kopi, Kape, 咖啡`,
  company: `Ltd, LLC, Inc, GmbH, Pty, Pte, Pvt, s.r.o., SRL, sp. z o.o., SAS, SARL, BV, ApS,
    Kft, Ltda, Sdn Bhd`,
  // Starts or ends the name of a farm, and so of a coffee.
  farm: `Finca, Fazenda, Hacienda, Sítio, Granja, Estate, Estates, Farm, Farms, Plantation, Village,
    Washing Station, Cooperative, Factory, Lot, Lote, Microlot, Nanolot, AA, AB, PB, Supremo, Excelso, SHB,
    SHG, G1, Reserve, Reserva`,
  // Names a kind of coffee: part of a name beside other words, but no name alone.
  style: `Blend, Blends, Espresso, Filter, Omni, Omniroast, Decaf, Decaffeinated, Mischung, Mélange, Mezcla,
    Miscela, Filterkaffee, Filtre, Filtro, Filtr, Przelew, Roast, Roasts, Cold Brew, Crema, Entkoffeiniert,
    Décaféiné, Descafeinado`,
  // Only coffee is described this way.
  bean: `arabica, arabika, robusta, liberica, whole bean, whole beans, coffee beans, coffee bean,
    roasted coffee, ground coffee, single origin, single estate, specialty coffee, speciality coffee,
    light roast, medium roast, dark roast, medium dark, medium light, filter roast, espresso roast,
    kaffeebohnen, ganze bohne, ganze bohnen, röstkaffee, spezialitätenkaffee, café en grains,
    café de spécialité, café de especialidad, café en grano, café tostado, café especial, cafés especiais,
    café torrado, in grani, koffiebonen, hele bonen, hela bönor, kaffebönor, hele bønner, kawa ziarnista,
    zrnková káva, výběrová káva, biji kopi, pour over, french press, aeropress, v60, chemex, moka pot,
    drip bag, drip coffee`,
  // Printed on bags, but never their name.
  filler: `specialty, speciality, premium, quality, organic, bio, öko, ecológico, orgánico, biologique,
    ekologiskt, certified, fair trade, direct trade, rainforest alliance, usda, b corp, corporation, kosher,
    halal, vegan, seasonal, limited, limited edition, limited release, small batch, micro, artisan, artisanal, craft,
    gourmet, hand, handcrafted, freshly, locally, directly, ethically, sustainably, sourced, traded,
    sustainable, independent, especially, beans, bean, whole, ground, grains, bohnen, medium, light, dark,
    low, high, level, recyclable, recycle, recycled, compostable, biodegradable, packaging, bag, valve,
    zipper, zip, pull, tab, tear, open, here, press, reseal, resealable, close, seal, scan, learn more,
    qr, store, keep, cool, dry place, enjoy, thank you, est, estd, established, since, seit, depuis, desde,
    dal, sejak, oz, lb, lbs, kg, gr, gram, grams, gramm, gms, wt, meters, metres, msnm, mdpl, winner, award,
    great taste, cup of excellence, latin america, latin american, south america, central america, africa, east africa,
    asia, naturally, nature, washing, sun dried, series, collection, sample, www, com, instagram, facebook, follow us, brew, brewed, brewing`,
  // What follows is where the roaster works, not where the coffee grew.
  madeIn: `roasted in, roasted and packed in, packed in, packaged in, made in, printed in, based in,
    crafted in, designed in, blended in, geröstet in, hergestellt in, torréfié en, torréfié à, tostado en,
    hecho en, tostato in, gebrand in, rostat i, indústria`,
  // Towns that roasters print under their logo.
  town: `London, Berlin, Hamburg, München, Munich, Köln, Wien, Vienna, Zürich, Paris, Lyon, Amsterdam,
    Rotterdam, Brussels, Antwerp, Copenhagen, København, Aarhus, Oslo, Stockholm, Göteborg, Helsinki,
    Warszawa, Warsaw, Kraków, Praha, Prague, Brno, Bratislava, Budapest, Barcelona, Madrid, Lisboa, Lisbon,
    Porto, Milano, Roma, Torino, Trieste, Napoli, Firenze, Dublin, Edinburgh, Glasgow, Manchester, Bristol,
    Cornwall, New York, NYC, Brooklyn, Chicago, Portland, Seattle, San Francisco, Los Angeles, Oakland,
    Boston, Austin, Denver, Toronto, Montréal, Vancouver, Calgary, Melbourne, Sydney, Brisbane, Auckland,
    Wellington, Tokyo, Kyoto, Osaka, Singapore, Hong Kong, Bangkok, Jakarta, Manila, Dubai, Cape Town,
    British Columbia, New Mexico, California, Oregon, Texas, Canada, USA, UK, England, Scotland, Ireland, Germany, Deutschland, France,
    Italy, Italia, Spain, Sweden, Norway, Denmark, Netherlands, Poland, Switzerland, Austria, Japan, Korea`,
  // Packets of other goods.
  otherGoods: `tea, teas, tee, thé, teh, oolong, sencha, matcha, rooibos, pu-erh, chai, tisane, infusion,
    green tea, black tea, white tea, herbal tea, loose leaf, tea bags, steep, yerba mate, cacao, cocoa,
    chocolate bar, bean to bar, cocoa butter, beer, ale, ipa, lager, stout, brewery, abv, alc, vol, wine,
    vino, winery, sulfites, whisky, rum, gin, flour, rice, pasta, sauce, shampoo, soap, nutrition facts, 茶`,
  // Everyday words that are a letter or two from a coffee term.
  ordinary:
    'american, african, asian, money, current, panorama, indiana, columbus, marcela, router, timer',
  link: `overall, plus, some, touch, hints, undertones, alongside, followed, and, with, of, the, a, an, in, on, to, for, from, by, at, or, und, mit, von, et, avec, de, du, y,
    con, e, com, en, met, och, og, i, z, dan`,
  // Only sentences have these.
  prose: `is, are, was, were, has, have, had, be, been, we, our, us, you, your, this, that, these, it, its,
    they, their, who, which, will, can, but, when, than, into, ist, sind, wir, unser, unsere, dieser,
    diese, wird, nous, notre, vous, sont, cette, nuestro, nuestra, este, questo, nostro, onze, deze`,
  // Goes before a tasting note.
  adjective: `red, yellow, green, white, black, pink, purple, golden, blue, brown, dark, light, deep, ripe,
    dried, roasted, toasted, baked, stewed, poached, candied, cooked, burnt, salted, smoked, wild, mixed,
    aromatic, fragrant, exotic, tropical, sweet, sour, tart, bitter, fresh, spiced, caramelized,
    caramelised, juicy, bright, creamy, rich, soft, smooth, silky, delicate, crisp, clean, sparkling,
    syrupy, mild, round, balanced, subtle, gentle, warm, long, lingering, heavy, full, good, low, high,
    medium, sticky, milk, citric, malic, winey, jammy, velvety, buttery, vibrant, lively, mellow, rote,
    roter, gelbe, grüner, dunkle, reife, getrocknete, geröstete, süße, schwarze, weiße, rojo, roja, rojos,
    röd, röda, mörk, gul, torkad, rode, czerwona, czerwone, czarna, biała, suszona, suszone, słodka,
    zielone, červené, černý, sušené`,
  // Goes after a tasting note, and makes one note with it.
  noteEnding: `floral, florals, crema, jam, candy, candies, cake, pie, tart, cream, syrup, tea, zest, peel, blossom, blossoms, flower,
    flowers, juice, soda, liqueur, compote, coulis, curd, sorbet, custard, pudding, yogurt, yoghurt,
    butter, spread, praline, truffle, fudge, brownie, cookie, cookies, biscuit, biscuits, bar, nibs, milk,
    milkshake, marmalade, jelly, gummy, gummies, crumble, cobbler, cheesecake, ice cream, mousse, muffin,
    brittle, like, wine, punch, preserves, rouge, rouges, noir, noire, blanc, blanche, jaune, vert, verte,
    confit, confite, grillée, séché, secs, verde, rossa, rossi, maduro, amarillo, tostada`,
  // A quality of the cup: a scale's heading alone, a note after an adjective.
  cupQuality: `acidity, body, bodied, finish, aftertaste, aroma, sweetness, mouthfeel, säure, körper, süße,
    acidité, corps, acidez, cuerpo, corpo, acidità, dulzor, kwasowość`,
};

/** Month names and their short forms, January first. */
export const MONTHS = [
  'january, jan, januar, janvier, janv, enero, ene, janeiro, gennaio, gen, januari, stycznia, sty',
  'february, feb, februar, février, fév, févr, febrero, fevereiro, febbraio, februari, lutego, lut',
  'march, mar, märz, mär, mrz, mars, marzo, março, maart, mrt, marts, maret, marca',
  'april, apr, avril, avr, abril, abr, aprile, kwietnia, kwi',
  'may, mai, mayo, maio, maggio, mag, mei, maj, maja',
  'june, jun, juni, juin, junio, junho, giugno, giu, czerwca, cze',
  'july, jul, juli, juillet, juil, julio, julho, luglio, lug, lipca, lip',
  'august, aug, août, agosto, ago, augustus, augusti, agustus, sierpnia, sie',
  'september, sep, sept, septembre, septiembre, setembro, set, settembre, września, wrz',
  'october, oct, oktober, okt, octobre, octubre, outubro, out, ottobre, ott, października, paź',
  'november, nov, novembre, noviembre, novembro, listopada, lis',
  'december, dec, dezember, dez, décembre, diciembre, dic, dezembro, dicembre, desember, des, grudnia, gru',
];
