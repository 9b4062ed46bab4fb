/** Streaming, software, the press and gyms. Model-written. */
export const subscriptions = `
  1Password, 24 Hour Fitness, ABEMA, Actic, Activ Fitness, Adobe, Aftenposten, Altafit, Amazon Music
  Amazon Prime = amznprime = amazonprimebr, AMC Plus, Anghami, Anthropic = claude.ai, Anytime Fitness
  Apple Services = apple.com/bill = itunes = apl itunes = apple music = apple tv = apple one, Atresplayer, Audible
  Babbel, Backblaze, Bannatyne, Basic-Fit, Benefit Systems, Better Gym = gll better, Binge?, Bitwarden, Blinkist
  Bluefit, BluTV, Bodytech, BookBeat, BritBox, Bumble?, Calm?, Canal+? = canal plus, Canva, chocoZAP, CityFitness
  Claro Video, ClassPass, Clever Fit, Club Pilates, C More, CorePower, Corriere della Sera, Crave?, Crunch?
  Crunchyroll, Cult.fit, Dagens Nyheter, DashPass, David Lloyd, DAZN, Deezer, Deliveroo Plus, Der Spiegel
  De Volkskrant, Die Zeit, Discovery+? = discovery plus, Disney+? = disney plus, DPG Media, Dropbox
  DStv = multichoice, Duolingo, dアニメ, Éconofitness, EGYM Wellpass, Elixia, El País, EoS Fitness, Equinox, ESPN
  Evernote, Everyone Active, Evo Fitness, ExpressVPN, Exxen, F45, Figma, Filmin, Financial Times, Fit4Less, FitActive
  Fit For Free, Fitinn, Fitness24Seven, Fitness First, Fitness Hut, Fitness Park, Fitness World, FitX, Flyefit, Foxtel
  Friskis & Svettis, Fubo, GitHub, Globoplay, GoDaddy, GO fit, Gold's Gym, GoodLife, Goodlife Health
  Google One = google storage, Google Play, Google Workspace = gsuite, GOtv, Grammarly, HBO Max = hbo = max.com
  Headspace, Helsingin Sanomat, Holmes Place, Hotstar = jiohotstar, Hulu, iCloud = apple icloud, Ionos, iQIYI, JD Gyms
  Jetts, Jims?, JioSaavn, John Reed, Joyn, Kayo, Keepcool, Kieser, Kindle, KKBOX, LA Fitness, LastPass, Legimi
  Le Monde, Les Mills, Life Time?, LinkedIn, L'Orange Bleue, MACFit, McAfee, McFit = rsg group, Mediapart, Megatlon
  Megogo, Meli+? = meli plus, Microsoft = msft, Mofibo, Molotov?, Movistar Plus, Mubi, MultiSport, Namecheap, Neon?
  Neoness, Netflix = ネットフリックス, Nextory, Nintendo Switch Online, NLZiet, Nordic Wellness, NordVPN
  Norton? = nortonlifelock, Notion?, NOW Entertainment = now?, NOW TV, NPO, NRC, Nuffield Health, NZZ, OCS?, Oneplay
  OpenAI = chatgpt, Optus Sport, Orangetheory, OSN, Pandora Media, Paramount+? = paramount plus, Patreon, Peacock?
  Peloton, Philo?, Planet Fitness = planet fit, Player.pl, PlayStation Plus, Podimo, Politiken, Polsat Box Go
  Prime Video, Proton?, PureGym, Readly, Readwise, Ring?, RTL+, Ruutu, SATS, Scribd, Shahid?, Showmax, SiriusXM
  Sky Deutschland, SkyShowtime, Sky Sport Now, Slack?, Sling TV, Smart Fit, Snap Fitness, Solinca, SonyLIV, SoundCloud
  SportCity, SportClub?, Sports World, Spotify, Squarespace, Stan?, Starz, STC?, Storytel, Strato, Strava, Streamz
  Substack, Süddeutsche Zeitung, Surfshark, Sweet.tv, Synergym, The Athletic, The Economist
  The Guardian = guardian news, The Gym Group, The New York Times = nytimes = new york times, The Times?, Tidal?
  Tinder, Todoist, TotalPass, TrainMore, TV 2 Play, TV4 Play, Uber One, U-NEXT, Urban Sports Club = urban sports
  Viaplay, Videoland, Vidio, Virgin Active, Viu?, VivaGym, ViX?, Voyo, Waipu, Wall Street Journal = wsj
  Washington Post, Wellhub = gympass, World Class?, WOW?, Xbox Game Pass, YMCA
  YouTube = youtubepremium = google youtube, YouTube TV, Zattoo, Zdrofit, Zee5, Zoom?, Zwift, Кинопоиск
  Яндекс Плюс = yandex plus, 넷플릭스, 멜론, 웨이브, 유튜브, 쿠팡와우, 티빙, アマゾンプライム = amazonプライム会費
  エニタイム, スポティファイ, 优酷, 哔哩哔哩, 爱奇艺, 网易云音乐, 腾讯视频`
