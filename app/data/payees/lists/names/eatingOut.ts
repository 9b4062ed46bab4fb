/** Restaurants, and those who deliver meals. Model-written. */
export const eatingOut = `
  100 Montaditos, Al Baik, Applebee's, Arby's, Autogrill, A&W, Backwerk, Bembos, Bolt Food, Buffalo Grill, Burger King
  Cava?, Chick-fil-A, Chili's, Chipotle, Chowking, Coco Bambu, Crepes & Waffles, Crystal Jade, Culver's, Debonairs
  Deliveroo, Devyani International, DiDi Food, Dishoom, Domino's, DoorDash, efood, El Corral, El Portón, Five Guys
  Flunch, Food Junction, Foodora, Foodpanda, Food Republic, Franco Manca, Frisby, Getir Yemek, Giraffas
  Glovo = glovoapp, GoFood, Goiko, GrabFood, Greene King, Greggs, Grill'd, Grubhub, Guzman y Gomez, Habib's, Haidilao
  Haldiram's, Hans im Glück, Harvester, Harvey's?, Hesburger, HungerStation, Hungry Jack's, iFood = ifd, In-N-Out
  Itsu, Jahez, Jersey Mike's, Jimmy John's, Jollibee, Juan Maestro, Jubilant Foodworks, Just Eat, Keeta, KFC = 肯德基
  Kotipizza, Koufu, Leon?, Lieferando, LINE MAN, L'Osteria, Madero?, Mang Inasal, Max Burgers
  McDonald's = mcdonald = mcdo = マクドナルド = 麦当劳, Menulog, Mr D Food, Nando's, Nordsee, Old Wild West
  Olive Garden, O'Tacos, Outback?, Panda Express, Panera, PedidosYa, Peppes, Pizza Express, Pizza Hut, Popeyes
  Postmates, Prezzo?, Pyszne, Quick?, Raising Cane's, Rappi, Rebel Foods, Red Rooster, Sapphire Foods, Seamless?
  Shake Shack, ShopeeFood, Sibylla, SkipTheDishes, Spoleto, Spur?, Steers, St-Hubert, Stuff'd, Subway, Supermac's
  Sweetgreen, Swiggy = bundl technologies, Swiss Chalet, Taco Bell, Takeaway.com, Talabat, Tazz, Telepizza
  Texas Roadhouse, Thuisbezorgd, Toby Carvery, Toks, Trendyol Yemek, Uber Eats = uber canada ubereats, Vapiano, VIPS?
  Wagamama, Wasabi?, Wendy's, Wetherspoon = jd wetherspoon, Whataburger, Wimpy, Wolt, Yemeksepeti, Zambrero, Zizzi
  Zomato = eternal limited, 맥도날드, 배달의민족, 요기요, 우아한형제들, 쿠팡이츠, ガスト, サイゼリヤ, すき家, スシロー
  モスバーガー, 出前館, 吉野家, 松屋, 海底捞, 美团, 饿了么, 麥當勞`
