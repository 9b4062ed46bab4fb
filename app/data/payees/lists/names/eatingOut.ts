/** Restaurants, and those who deliver meals. Model-written. */
export const eatingOut = `
  100 Montaditos, A2B@INR, aiqfome, Al Baik, Applebee's, Arby's, Artcaffe, Ask Italian, Autogrill, A&W, Backwerk
  Bageterie Boulevard, Barbeque Nation, Baskin-Robbins, Beefeater@GBP, Bella Italia, Bembos, Big Fernand, Bill's@GBP
  Block House@EUR, Bob's@BRL, Bojangles, Bolt Food, Boojum, BrewDog, Brewers Fayre, Brioche Dorée, Buffalo Grill
  Buffalo Wild, BurgerFuel, Burger King, Cactus Club, Camile@EUR, Carl's Jr, Cava@USD, Cheesecake Factory
  Chicken Licken, Chicken Republic, Chick-fil-A, Chili's, China in Box, Chipotle, Chowdeck, Chowking, Coco Bambu
  Cold Stone, Cook Out@USD, Côte@GBP, Courtepaille, Cracker Barrel, Crepes & Waffles, Crumbl, Crystal Jade, Culver's
  Dairy Queen, Dean & David, Debonairs, Del Arte, Deliveroo, Denny's, Devyani International, DiDi Food, Din Tai Fung
  Dishoom, Ditsch, Doggis, Domino's, DoorDash, Earls@CAD, EatSure, Eddie Rocket's, efood, Egon@NOK, El Corral, Elmenus
  El Pollo Loco, El Portón, Everest@EUR, Exki, Faasos, FEBO, Firehouse Subs, First Watch, Five Guys, Flunch
  Food Junction, Foodora, Foodpanda, Food Republic, Foster's Hollywood, Franco Manca, Frankie & Benny's, Freshii
  Frisby, Fuller's@GBP, Getir Yemek, Ginos@EUR, Giraffas, Glovo = glovoapp, GoFood, Goiko, Goody's, GrabFood
  Greene King, Greggs, Gregory's@EUR, Grill'd, Grubhub, Guzman y Gomez, H3@EUR, Habib's, Haidilao, Haldiram's
  Hans im Glück, Hardee's, Harvester, Harvey's@CAD, Herfy, Hesburger, Hippopotamus, HokBen, HungerStation
  Hungry Horse, Hungry Jack's, iFood = ifd, IHOP, In-N-Out, Italianni's, Itsu, Jack in the Box, Jahez, Jamba@USD
  Jensens Bøfhus, Jersey Mike's, Jimmy John's, Jollibee, Juan Maestro, Jubilant Foodworks, Just Eat, Keeta
  KFC = 肯德基, Kokoriko, Kotipizza, Koufu, Krispy Kreme, Kudu@SAR, Kwalitaria, La Casa de Toño, La Place@EUR
  Las Iguanas, La Tagliatella, Leon@GBP, Lieferando, LINE MAN, Little Caesars, Loetje, LongHorn@USD, L'Osteria
  Lotteria?, Madero@BRL, Mad Mex, Mang Inasal, Marrybrown, Marston's, Mary Brown's, Max Burgers, Max's@PHP
  McDonald's = mcdonald = mcdo = マクドナルド = 麦当劳 = mcd@HUF@EUR@PLN@CZK@MYR@IDR@PHP@SGD@RON, Menulog, Mie Gacoan
  Miller & Carter, Mitchells & Butlers, Moe's@USD, Mostaza@ARS, Mr D Food, Mrsool, Nando's, Nordsee, Norky's
  Ocean Basket, Old Chang Kee, OldTown, Old Wild West, O'Learys, Olive Garden, Oporto@AUD, O'Tacos
  Outback@USD@BRL@AUD, Panda Express, Panera, Panos@EUR, Pans & Company, Papa John's, Pardos@PEN, Pasibus, PedidosYa
  Peppes, Peter Pane, P.F. Chang's, Pitaya@EUR, Pizza Express, Pizza Hut, Popeyes, Portillo's, Postmates, Potbelly
  Pret Kitchen, Prezzo@GBP, Pyszne, Qdoba, Quick@EUR, Raising Cane's, Rappi, Rebel Foods, Red Lobster, Red Robin
  Red Rooster, Roadhouse?, RocoMamas, Rodilla@EUR, Rossopomodoro, Saizeriya, Sapphire Foods, Seamless@USD, Shake Shack
  ShopeeFood, Sibylla, Simit Sarayı, SkipTheDishes, Slug & Lettuce, Solaria@IDR, Sonic Drive, Spartan@RON, Sphinx@PLN
  Spoleto, Spur@ZAR, Steers, St-Hubert, Stonegate, St Pierre's, Stuff'd, Subway, Sunset Boulevard, Supermac's, Sushiro
  Sweetgreen, Swiggy = bundl technologies, Swiss Chalet, Taco Bell, Takeaway.com, Talabat, Tavuk Dünyası, Tazz
  Telepizza, Texas Roadhouse, TGB@EUR, The Ivy, The Keg, Theobroma, Thuisbezorgd, Tibits, Toby Carvery, Toks, Torchy's
  Trendyol Yemek, Uber Eats = uber canada ubereats, Vapiano, Vintage Inns, VIPS?, Vitaminas@EUR, Wagamama, Wahaca
  Wasabi@GBP, Wendy's, Wetherspoon = jd wetherspoon, Whataburger, Wimpy, Wingstop, Wolt, Wow! Momo, Yemeksepeti
  Yormas, Yoshinoya, Young's@GBP, Zambrero, Zaxby's, Zizzi, Zomato = eternal limited, Вкусно и точка
  Додо = dodo pizza, Пузата Хата, Яндекс Еда, 롯데리아, 맘스터치, 맥도날드, 배달의민족, 버거킹, 요기요, 우아한형제들
  쿠팡이츠, ガスト, くら寿司, ケンタッキー, ココイチ, サイゼリヤ, ジョナサン, すき家, スシロー, デニーズ, はま寿司
  ほっともっと, ミスタードーナツ, モスバーガー, やよい軒, 丸亀製麺, 八方雲集, 出前館, 吉野家, 大家樂, 大快活, 大戸屋
  必胜客, 日高屋, 松屋, 海底捞, 美团, 饿了么, 鳥貴族, 麥當勞`
