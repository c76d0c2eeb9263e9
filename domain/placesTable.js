// Names and codes: INEC. Points: GeoNames (CC BY 4.0), Who's On First and Quattroshapes (CC BY), and
// geoBoundaries (CC BY 3.0 IGO).
//
// A province is its code and name. A canton is: code and name;latitude and longitude of its seat;the seat, where
// it has a name of its own;other names. A new canton needs only its line.
export const PLACES_TABLE = `
01 Azuay
0101 Cuenca;-2.8953 -78.9963
0102 Girón;-3.1604 -79.1475
0103 Gualaceo;-2.8942 -78.7791
0104 Nabón;-3.3388 -79.0657
0105 Paute;-2.7796 -78.7615
0106 Pucará;-3.1923 -79.5275
0107 San Fernando;-3.1473 -79.252
0108 Santa Isabel;-3.2747 -79.3148;;Chaguarurco
0109 Sígsig;-3.0509 -78.7956
0110 Oña;-3.4699 -79.1544;San Felipe de Oña
0111 Chordeleg;-2.9228 -78.7753
0112 El Pan;-2.7878 -78.6696
0113 Sevilla de Oro;-2.6783 -78.5628
0114 Guachapala;-2.7725 -78.7125
0115 Camilo Ponce Enríquez;-3.062 -79.7458
02 Bolívar
0201 Guaranda;-1.5911 -78.999
0202 Chillanes;-1.9429 -79.0665
0203 Chimbo;-1.6834 -79.0259;San José de Chimbo
0204 Echeandía;-1.4321 -79.2802
0205 San Miguel;-1.7093 -79.042;;San Miguel de Bolívar
0206 Caluma;-1.6308 -79.2573
0207 Las Naves;-1.2858 -79.3147
03 Cañar
0301 Azogues;-2.7398 -78.8456
0302 Biblián;-2.7134 -78.8898
0303 Cañar;-2.5594 -78.9381
0304 La Troncal;-2.4247 -79.3416
0305 El Tambo;-2.5099 -78.9275
0306 Déleg;-2.7725 -78.9191
0307 Suscal;-2.4373 -79.0517
04 Carchi
0401 Tulcán;0.8124 -77.7171
0402 Bolívar;0.5024 -77.9053
0403 Espejo;0.6202 -77.941;El Ángel
0404 Mira;0.5507 -78.0403;;Chontahuasi
0405 Montúfar;0.5935 -77.8307;San Gabriel
0406 San Pedro de Huaca;0.6341 -77.7247;Huaca
05 Cotopaxi
0501 Latacunga;-0.9342 -78.6152
0502 La Maná;-0.941 -79.2266
0503 Pangua;-1.1366 -79.0814;El Corazón
0504 Pujilí;-0.9576 -78.6964
0505 Salcedo;-1.0456 -78.5902;San Miguel
0506 Saquisilí;-0.8399 -78.667
0507 Sigchos;-0.7047 -78.8887
06 Chimborazo
0601 Riobamba;-1.6651 -78.6589
0602 Alausí;-2.2013 -78.8478
0603 Colta;-1.7018 -78.7735;Villa La Unión;Cajabamba
0604 Chambo;-1.731 -78.5967
0605 Chunchi;-2.2897 -78.9199
0606 Guamote;-1.935 -78.7104
0607 Guano;-1.6069 -78.6373
0608 Pallatanga;-1.9986 -78.9663
0609 Penipe;-1.5659 -78.5316
0610 Cumandá;-2.205 -79.1358
07 El Oro
0701 Machala;-3.2589 -79.9588
0702 Arenillas;-3.554 -80.0668
0703 Atahualpa;-3.5881 -79.6655;Paccha
0704 Balsas;-3.7615 -79.8242
0705 Chilla;-3.4581 -79.5812
0706 El Guabo;-3.244 -79.8287
0707 Huaquillas;-3.4752 -80.2308
0708 Marcabelí;-3.7839 -79.9123
0709 Pasaje;-3.3256 -79.807
0710 Piñas;-3.6802 -79.6817
0711 Portovelo;-3.716 -79.6189
0712 Santa Rosa;-3.4557 -79.9637
0713 Zaruma;-3.6923 -79.6125
0714 Las Lajas;-3.8038 -80.0685;La Victoria
08 Esmeraldas
0801 Esmeraldas;0.9592 -79.654
0802 Eloy Alfaro;1.2492 -78.9831;Valdez;Limones
0803 Muisne;0.6105 -80.0186
0804 Quinindé;0.3278 -79.4741;Rosa Zárate
0805 San Lorenzo;1.2863 -78.8351;;San Lorenzo de Esmeraldas
0806 Atacames;0.869 -79.8481
0807 Rioverde;1.0728 -79.4125;;Río Verde
09 Guayas
0901 Guayaquil;-2.1962 -79.8862
0902 Alfredo Baquerizo Moreno (Juján);-1.9167 -79.5167;Alfredo Baquerizo Moreno;Juján
0903 Balao;-2.9106 -79.815
0904 Balzar;-1.3655 -79.9051
0905 Colimes;-1.5457 -80.0116
0906 Daule;-1.8603 -79.9768
0907 Durán;-2.1692 -79.8399;Eloy Alfaro
0908 El Empalme;-1.0449 -79.6384;Velasco Ibarra;Empalme
0909 El Triunfo;-2.3329 -79.4001
0910 Milagro;-2.134 -79.5934
0911 Naranjal;-2.6764 -79.6174
0912 Naranjito;-2.1707 -79.465
0913 Palestina;-1.6282 -79.9793
0914 Pedro Carbo;-1.8162 -80.2343
0916 Samborondón;-1.9607 -79.7257
0918 Santa Lucía;-1.7158 -79.9859
0919 Salitre;-1.8302 -79.8179;El Salitre;Las Ramas
0920 San Jacinto de Yaguachi;-2.0976 -79.6926;;Yaguachi
0921 Playas;-2.632 -80.3881;General Villamil
0922 Simón Bolívar;-2.0025 -79.4852
0923 Coronel Marcelino Maridueña;-2.2102 -79.4373;;San Carlos
0924 Lomas de Sargentillo;-1.8808 -80.0835
0925 Nobol;-1.9167 -80.0167;Narcisa de Jesús
0927 General Antonio Elizalde;-2.1563 -79.2021;;Bucay;General Elizalde
0928 Isidro Ayora;-1.8805 -80.1451
10 Imbabura
1001 Ibarra;0.3488 -78.1246;San Miguel de Ibarra
1002 Antonio Ante;0.3276 -78.2191;Atuntaqui
1003 Cotacachi;0.2995 -78.2656
1004 Otavalo;0.2346 -78.2625
1005 Pimampiro;0.3909 -77.9409
1006 San Miguel de Urcuquí;0.4184 -78.1948;Urcuquí
11 Loja
1101 Loja;-3.9931 -79.2042
1102 Calvas;-4.328 -79.5558;Cariamanga
1103 Catamayo;-3.9866 -79.3576;;La Toma
1104 Celica;-4.103 -79.956
1105 Chaguarpamba;-3.8778 -79.6445
1106 Espíndola;-4.5813 -79.4272;Amaluza
1107 Gonzanamá;-4.2308 -79.4355
1108 Macará;-4.3818 -79.9452
1109 Paltas;-4.0503 -79.6498;Catacocha
1110 Puyango;-4.0185 -80.0214;Alamor
1111 Saraguro;-3.6246 -79.2392
1112 Sozoranga;-4.3257 -79.7899
1113 Zapotillo;-4.3875 -80.2441
1114 Pindal;-4.1143 -80.1068
1115 Quilanga;-4.2966 -79.4023
1116 Olmedo;-3.9343 -79.6465
12 Los Ríos
1201 Babahoyo;-1.8049 -79.5249
1202 Baba;-1.7844 -79.6787
1203 Montalvo;-1.7901 -79.2876
1204 Puebloviejo;-1.5507 -79.5336;;Pueblo Viejo
1205 Quevedo;-1.0288 -79.4626
1206 Urdaneta;-1.5709 -79.4733;Catarama
1207 Ventanas;-1.4428 -79.4627
1208 Vinces;-1.5564 -79.7525
1209 Palenque;-1.4376 -79.7569
1210 Buena Fe;-0.8941 -79.4899;San Jacinto de Buena Fe
1211 Valencia;-0.9531 -79.3551
1212 Mocache;-1.1889 -79.5062
1213 Quinsaloma;-1.206 -79.3138
13 Manabí
1301 Portoviejo;-1.0576 -80.4514
1302 Bolívar;-0.8458 -80.1639;Calceta
1303 Chone;-0.6985 -80.0925
1304 El Carmen;-0.2753 -79.4622
1305 Flavio Alfaro;-0.405 -79.9047
1306 Jipijapa;-1.3484 -80.5791
1307 Junín;-0.9278 -80.2058
1308 Manta;-0.9494 -80.7314
1309 Montecristi;-1.0458 -80.6589
1310 Paján;-1.5527 -80.4285
1311 Pichincha;-1.047 -79.8214
1312 Rocafuerte;-0.9245 -80.4502
1313 Santa Ana;-1.2078 -80.3706;Santa Ana de Vuelta Larga
1314 Sucre;-0.6003 -80.4244;Bahía de Caráquez
1315 Tosagua;-0.7859 -80.2346
1316 24 de Mayo;-1.2799 -80.4178;Sucre;Veinticuatro de Mayo
1317 Pedernales;0.0717 -80.0522
1318 Olmedo;-1.3953 -80.2108
1319 Puerto López;-1.5587 -80.8093
1320 Jama;-0.2017 -80.2636
1321 Jaramijó;-0.9489 -80.6381
1322 San Vicente;-0.59 -80.407
14 Morona Santiago
1401 Morona;-2.3074 -78.1203;Macas
1402 Gualaquiza;-3.4035 -78.5815
1403 Limón Indanza;-2.9668 -78.4321;General Leonidas Plaza Gutiérrez
1404 Palora;-1.7009 -77.9661;;Metzera
1405 Santiago;-2.7185 -78.3194;Santiago de Méndez
1406 Sucúa;-2.4574 -78.171
1407 Huamboya;-1.9456 -77.991
1408 San Juan Bosco;-3.1191 -78.5309
1409 Taisha;-2.3396 -77.4603
1410 Logroño;-2.6168 -78.209
1411 Pablo Sexto;-1.8585 -78.2758
1412 Tiwintza;-3.0383 -78.0408;Santiago
1413 Sevilla Don Bosco;-2.3158 -78.1014
15 Napo
1501 Tena;-0.9961 -77.8131
1503 Archidona;-0.9095 -77.8077
1504 El Chaco;-0.339 -77.8111
1507 Quijos;-0.4632 -77.8941;Baeza
1509 Carlos Julio Arosemena Tola;-1.1661 -77.8553
16 Pastaza
1601 Pastaza;-1.4916 -78.0034;Puyo
1602 Mera;-1.4605 -78.1135
1603 Santa Clara;-1.264 -77.8874
1604 Arajuno;-1.233 -77.6875
17 Pichincha
1701 Quito;-0.2298 -78.525;;Distrito Metropolitano de Quito
1702 Cayambe;0.041 -78.1464
1703 Mejía;-0.5127 -78.5707;Machachi
1704 Pedro Moncayo;0.0478 -78.2198;Tabacundo
1705 Rumiñahui;-0.3341 -78.4522;Sangolquí
1707 San Miguel de los Bancos;0.0245 -78.8951
1708 Pedro Vicente Maldonado;0.0853 -79.051
1709 Puerto Quito;0.1212 -79.254
18 Tungurahua
1801 Ambato;-1.2491 -78.6167
1802 Baños de Agua Santa;-1.397 -78.4229;Baños
1803 Cevallos;-1.355 -78.6164
1804 Mocha;-1.4191 -78.662
1805 Patate;-1.3121 -78.508
1806 Quero;-1.3807 -78.6083
1807 San Pedro de Pelileo;-1.3306 -78.5452;Pelileo
1808 Santiago de Píllaro;-1.1738 -78.5509;Píllaro
1809 Tisaleo;-1.3489 -78.6693
19 Zamora Chinchipe
1901 Zamora;-4.0645 -78.9512
1902 Chinchipe;-4.8633 -79.1311;Zumba
1903 Nangaritza;-4.0429 -78.68;Guayzimi
1904 Yacuambi;-3.6362 -78.9265;28 de Mayo;San José de Yacuambi;Veintiocho de Mayo
1905 Yantzaza;-3.833 -78.7612;;Yanzatza
1906 El Pangui;-3.6258 -78.5884
1907 Centinela del Cóndor;-3.894 -78.7804;Zumbi
1908 Palanda;-4.6495 -79.1323
1909 Paquisha;-3.9339 -78.6756
20 Galápagos
2001 San Cristóbal;-0.9017 -89.6102;Puerto Baquerizo Moreno
2002 Isabela;-0.9554 -90.9665;Puerto Villamil
2003 Santa Cruz;-0.7402 -90.3138;Puerto Ayora
21 Sucumbíos
2101 Lago Agrio;0.086 -76.8953;Nueva Loja
2102 Gonzalo Pizarro;0.0464 -77.3297;Lumbaquí
2103 Putumayo;0.079 -76.0113;Puerto El Carmen de Putumayo
2104 Shushufindi;-0.1855 -76.6449
2105 Sucumbíos;0.4723 -77.5448;La Bonita
2106 Cascales;0.079 -77.213;El Dorado de Cascales
2107 Cuyabeno;-0.1242 -76.3457;Tarapoa
22 Orellana
2201 Francisco de Orellana;-0.4497 -76.9972;El Coca;Orellana;Puerto Francisco de Orellana
2202 Aguarico;-0.9343 -75.4;Nuevo Rocafuerte
2203 La Joya de los Sachas;-0.2939 -76.8557
2204 Loreto;-0.6924 -77.3111
23 Santo Domingo de los Tsáchilas
2301 Santo Domingo;-0.2537 -79.1763;Santo Domingo de los Colorados
2302 La Concordia;0.008 -79.3946
24 Santa Elena
2401 Santa Elena;-2.2265 -80.8581
2402 La Libertad;-2.233 -80.9104
2403 Salinas;-2.2145 -80.9515
`;
