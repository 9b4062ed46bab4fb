import type { ByCategory } from '../bankRow'

/** Services with no shop front, which a map's list of brands lacks. Model-written. */
export const onlineServices: ByCategory = {
  Subscriptions: `
    # Films, music and books
    Netflix = ネットフリックス, Spotify, Disney+? = disney plus, Amazon Prime = amznprime = amazonprimebr, Prime Video
    Amazon Music, Kindle, Audible
    Apple Services = apple.com/bill = itunes = apl itunes = apple music = apple tv = apple one, iCloud = apple icloud
    YouTube = youtubepremium = google youtube, Hulu, HBO Max = hbo = max.com, Paramount+? = paramount plus, Peacock?
    NOW TV, DAZN, Crunchyroll, Mubi, BritBox, Sling TV, Fubo, ESPN, SiriusXM, Deezer, Tidal?, SoundCloud, Crave?
    Stan?, Binge?, Kayo, Foxtel, Canal+? = canal plus, RTL+, Joyn, Waipu, Videoland, NPO, Streamz, Viaplay, Storytel
    BookBeat, TV4 Play, Filmin, Globoplay, Voyo, Hotstar = jiohotstar, SonyLIV, Zee5, U-NEXT
    アマゾンプライム = amazonプライム会費, 爱奇艺, 腾讯视频, 优酷, 网易云音乐, 哔哩哔哩, TV 2 Play, Neon?
    # Software
    Google One = google storage, Google Workspace = gsuite, Google Play, Microsoft = msft, Adobe, Dropbox
    OpenAI = chatgpt, Anthropic = claude.ai, GitHub, Notion?, Evernote, Todoist, Canva, Figma, Zoom?, Slack?
    1Password, LastPass, Bitwarden, NordVPN, ExpressVPN, Surfshark, Proton?, Norton? = nortonlifelock, McAfee
    Backblaze, Squarespace, GoDaddy, Namecheap, Ionos, Strato, Grammarly, LinkedIn, Patreon, Substack, Readwise
    Scribd, Blinkist, Duolingo, Babbel, Headspace, Calm?, Strava, Zwift, Tinder, Bumble?, Ring?, Xbox Game Pass
    PlayStation Plus, Nintendo Switch Online, Uber One, DashPass, Deliveroo Plus
    # News
    The New York Times = nytimes = new york times, Washington Post, Wall Street Journal = wsj
    The Guardian = guardian news, The Economist, Financial Times, The Times?, Der Spiegel, Die Zeit
    Süddeutsche Zeitung, NZZ, Le Monde, Mediapart, El País, Corriere della Sera, De Volkskrant, NRC, DPG Media
    Dagens Nyheter, Aftenposten, Politiken, Helsingin Sanomat
    # Gyms
    PureGym, The Gym Group, David Lloyd, Virgin Active, Nuffield Health, Planet Fitness = planet fit, Equinox
    Orangetheory, YMCA, Peloton, ClassPass, GoodLife, McFit = rsg group, FitX, Clever Fit, Fitinn
    Urban Sports Club = urban sports, Basic-Fit, SATS, SportCity, Friskis & Svettis, Nordic Wellness, Elixia
    MultiSport, Smart Fit, Wellhub = gympass, Cult.fit, chocoZAP, LA Fitness, Life Time?, Crunch?, Anytime Fitness
    F45, Club Pilates, CorePower, Bannatyne, Everyone Active, JD Gyms, Fit4Less, Éconofitness, Jetts, John Reed
    Kieser, EGYM Wellpass, Activ Fitness, Keepcool, Neoness, L'Orange Bleue, TrainMore, Fit For Free, Jims?, VivaGym
    Altafit, Synergym, GO fit, FitActive, Actic, Fitness24Seven, Zdrofit, Bluefit, Bodytech, Sports World, TotalPass
    Les Mills, Solinca`,

  Shopping: `
    Amazon = amzn = amznmktplace = amazonmktplc = amz = アマゾン, eBay, Etsy, ASOS, Zalando, Shein, Temu, AliExpress
    Vinted, Depop, Wayfair, Boohoo, Very?, AO?, Moonpig, Chewy, Newegg, Zappos, Kogan, The Iconic, Otto?, About You
    Bonprix, Zooplus, Galaxus, Digitec, Cdiscount, Veepee, La Redoute, Leboncoin, ManoMano, Back Market, Wallapop
    PcComponentes, bol.com = bol?, Coolblue, Wehkamp, CDON, Boozt, Adlibris, Komplett, Verkkokauppa, Allegro, Alza
    Notino, Mercado Livre, Mercado Libre, Shopee, Lazada, Magazine Luiza = magalu, Flipkart
    Myntra, Ajio, Nykaa = fsn ecommerce
    Meesho = fashnear, FirstCry = brainbees, Rakuten = 楽天市場, メルカリ, ZOZOTOWN, 淘宝, 天猫, 京东, 拼多多, 唯品会, Coupang = 쿠팡
    Trendyol, Takealot, TikTok Shop`,

  'Eating out': `
    Uber Eats = uber canada ubereats, Deliveroo, Just Eat, DoorDash, Grubhub, Postmates, Seamless?, SkipTheDishes, Menulog, Lieferando
    Thuisbezorgd, Takeaway.com, Wolt, Foodora, Foodpanda, Glovo = glovoapp, Bolt Food, Pyszne, iFood = ifd, Rappi
    Swiggy = bundl technologies, Zomato = eternal limited, GrabFood, Talabat, 出前館, 美团, 饿了么, 배달의민족, DiDi Food`,

  Groceries: `
    Ocado, Amazon Fresh, Instacart, HelloFresh, Gousto, Blue Apron, Marley Spoon, Abel & Cole, Riverford, Milk & More
    FreshDirect, Getir, Flink, Picnic?, Knuspr, Flaschenpost, Mathem, Oda?, Nemlig, Rohlík
    Košík, Frisco?, BigBasket = innovative retail
    Blinkit = blink commerce, Zepto = zeptonow = kiranakart, Swiggy Instamart = instamart
    JioMart, Licious = delightful gourmet, Milkbasket, Country Delight, 盒马
    叮咚买菜, 美团买菜, Crisp?`,

  Leisure: `
    Steam? = steamgames = steampowered = steam purchase, PlayStation = sony interactive, Xbox = microsoft xbox
    Nintendo, Roblox, Epic Games, Twitch, Ticketmaster, Ticketek, Ticketcorner, TicketOne, TicketSwap, Eventbrite
    Eventim = cts eventim, StubHub, See Tickets, SeatGeek, AXS, Dice?, Live Nation, Fandango, Sympla, Ingresso.com
    BookMyShow = bigtree entertainment, National Trust, English Heritage, National Lottery
    FDJ, Postcode Loterij, Svenska Spel, Norsk Tipping
    猫眼, 大麦`,
}
