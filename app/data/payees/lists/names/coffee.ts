/** Chains of cafés. Model-written. */
export const coffee = `
  5 to go, 7 Brew, 50嵐, Aida Wien, Bagels & Beans, Baresso, Barn's@SAR, Biggby, Blank Street, Blenz, Blue Bottle
  Blue Tokai, Bootlegger@ZAR, Butlers Chocolate, Café Amazon, Café Coffee Day = ccd@INR, Café Martínez, Caffè Nero
  Caribou Coffee, Chaayos, Chagee, Chatime, Cielito Querido, Cofix, Costa Coffee = costa?, Dunkin', Dutch Bros
  Espresso House, Espressolab, Esquires@GBP@EUR, Gail's, Gloria Jean's, Gong Cha, Half Million, Havanna
  Insomnia@GBP@EUR, Janji Jiwa, Java House, Joe & The Juice, Juan Valdez, Kaffebrenneriet, KOI Thé, La Colombe, LiHO
  Mixue, Muffin Break, Mugg & Bean, Nespresso, Peet's, Philz, Phúc Long, Pret A Manger = pret?, Scooter's Coffee
  Second Cup, Segafredo, Starbucks = sbux = スターバックス = 星巴克, Tatte, Tealive, The Coffee Club, Third Wave
  Tim Hortons, Toast Box, Tomoro, Tostao, Trung Nguyên@VND, Vida e Caffè, Wayne's?, Ya Kun, Zarraffa's, ZUS Coffee
  메가커피 = 메가엠지씨, 빽다방, 스타벅스, 이디야, 컴포즈, 투썸플레이스, 폴바셋, 할리스, コメダ, サンマルクカフェ
  タリーズ, ドトール, 喜茶, 库迪, 瑞幸 = luckin, 蜜雪冰城, 路易莎, 霸王茶姬`
