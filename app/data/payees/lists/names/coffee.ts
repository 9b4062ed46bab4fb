/** Chains of cafés. Model-written. */
export const coffee = `
  Blue Bottle, Café Amazon, Café Martínez, Caffè Nero, Caribou Coffee, Chaayos, Cielito Querido, Costa Coffee = costa?
  Dunkin', Dutch Bros, Espresso House, Gail's, Gloria Jean's, Havanna, Janji Jiwa, Java House, Joe & The Juice
  Juan Valdez, Peet's, Philz, Phúc Long, Pret A Manger = pret?, Scooter's Coffee, Second Cup
  Starbucks = sbux = スターバックス = 星巴克, Tealive, The Coffee Club, Tim Hortons, Toast Box, Tostao, Vida e Caffè
  Ya Kun, ZUS Coffee, 빽다방, 스타벅스, 이디야, 투썸플레이스, コメダ, タリーズ, ドトール, 喜茶, 瑞幸 = luckin
  蜜雪冰城, 路易莎`
