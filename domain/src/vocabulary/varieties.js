export const VARIETIES = `Bourbon, Red Bourbon, Yellow Bourbon, Pink Bourbon, Orange Bourbon, Borbón,
  Bourbon Rosado, Bourbon Amarelo, Bourbon Rouge, Typica, Típica, Caturra, Red Caturra, Yellow Caturra,
  Catuai, Red Catuai, Yellow Catuai, Catucai, Castillo, Catimor, Sarchimor, Gesha, Geisha, Pacamara, Pacas,
  Maragogype, Maragogipe, Maracaturra, Mundo Novo, Heirloom, Landrace, Landraces, Ethiopian Heirloom,
  Ethiopian Landrace, SL28, SL34, SL9, S795, Ruiru, Batian, Java, Sidra, Wush Wush, Chiroso, Tabi,
  Laurina, Parainema, Villa Sarchi, Obatã, Icatu, Acaiá, Arara, Topázio, Marsellesa, Pache, Kurume, Dega,
  Wolisho, Ateng, Sigararutang, Kartika, Chandragiri, Ombligon, Mejorado, Eugenioides, Sudan Rume,
  Variedad Colombia, Timor Hybrid, Centroamericano, Cenicafé, Ihcafe, Peaberry`;
