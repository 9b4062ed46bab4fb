/** Streaming, software, the press and gyms. Model-written. */
export const subscriptions = `
  1Password, 3T@NOK, 7Card, 20Hours, 24 Hour Fitness, Aamulehti, ABEMA, Acorn TV, Actic, Activ Fitness, Adobe
  Aftenposten, Allegro Smart, AllTrails, Altafit, Alterlife, Amazon Music, Amazon Prime = amznprime = amazonprimebr
  AMC Plus, Amedia, Ancestry, Anghami, AntenaPlay, Anthropic = claude.ai, Anytime Fitness, Anytime NL
  Apple Services = apple.com/bill = itunes = apl itunes = apple music = apple tv = apple one = apple bill = apple arcade = apple fitness = app store
  Ashbourne Management, Astro Go, Atresplayer, Audible, Audioteka, Avast?, Axel Springer, Babbel, Backblaze, Bannatyne
  Barron's?, Barry's?, Basic-Fit, Bayard@EUR, beIN Sports, Ben Dunne, Benefit Systems, Berlingske
  Better Gym = gll better, Bild Plus, Binge@AUD, Bio Ritmo, Bitdefender, Bitwarden, Blinkist, Bloomberg, Bluefit
  blue TV, BluTV, Bodytech, Bonnier, BookBeat, Boomplay, Boston Globe, Brilliant.org, BritBox, Bumble?, Busuu, Calm?
  Canal+? = canal plus, Canal+ Online, Canva, CapCut, CDA Premium, Cercles de la Forme, Chess.com, CH Media, chocoZAP
  Chuze, Cineville, Cinobo, CityFit, CityFitness, Clarín@ARS, Claro Video, ClassPass, Clever Fit, Clube iFood
  Club illico, Club Lime, Club Pilates, ClubRight, C More, Condé Nast, Consumer Reports, CorePower
  Corriere della Sera, Costco Membership, Crave@CAD, Criterion Channel, Crunch@USD@CAD, Crunchyroll
  Cult.fit = curefit, Curiosity Stream, Cursor?, Dagens Nyheter, Daily Mail, Daily Maverick, Dashlane, DashPass
  David Lloyd, DAZN, Debitsuccess, De Correspondent, Deezer, Deliveroo Plus, Deník N, Denník N, Der Spiegel
  Der Standard, De Standaard, De Telegraaf, De Volkskrant, DGO?, Die Presse, Die Zeit, DigitalOcean, DiR@EUR, Discord
  Discovery+? = discovery plus, Disney+? = disney plus, DPG Media, Dreamfit, Dropbox, Dropout?, DStv = multichoice
  Duolingo, dアニメ, dマガジン, EA Play, EasyFitness, Éconofitness, Editora Abril, EGYM Wellpass, elDiario
  El Espectador, Elisa Viihde, Elixia, El Mercurio, El Mundo, El País, El Tiempo@COP, Empik Go, Énergie Cardio
  énergie Fitness, Enjoy Wellness, EoS Fitness, Equinox, ESET, ESPN, Estadão, Everand, Evernote, Everyone Active
  Evo Fitness, Expresso@EUR, ExpressVPN, Exxen, Ezypay, F1 TV, F45, Falter@EUR, Family Sports Club, Fastmail, FAZ@EUR
  Feel24, Fernwood, Figma, Filmin, Financial Times, Fit4Less, FitActive, Fitbit, Fit For Free, Fit Hub, Fitinn
  Fitness24Seven, Fitness First, Fitness Hut, Fitness Park, Fitness World, Fit Star, FitX, FlixOlé, Flyefit, FOD@JPY
  Folha de S.Paulo, Forever Club, Form Factory, Foxtel, FPT Play, Freedom Leisure, Freeletics, Fressi, friDay影音
  Friskis & Svettis, Fubo, Funke Medien, Gaana, Gannett, Garmin Connect, Gazeta Wyborcza = wyborcza, GeForce Now
  Gemini Advanced, GitHub, Globe and Mail, Globoplay, Go3@EUR, GoDaddy, GO fit, Gold's Gym, GoodLife, Goodlife Health
  Google Cloud, Google One = google storage, Google Play, Google Services = google svcs, Google Workspace = gsuite
  GOtv, Grammarly, Gymbox, Gymlib, Gymmboxx, GymNation, Haaretz, Handelsblatt, Hansefit, Harlands, Hayu
  HBO Max = hbo = max.com, Headspace, Hearst?, Helsingin Sanomat, Het Nieuwsblad, Het Parool, Hetzner, Hinge?
  Holmes Place, Hostinger, Hotstar = jiohotstar, HP Instant Ink, Hulu, iCloud = apple icloud, Il Fatto Quotidiano
  Il Gazzettino, Il Messaggero, Il Post, Il Resto del Carlino, Il Sole 24, Injoy, Ionos, iQIYI, Irish Independent
  Irish Times, ivi@RUB, iVysílání, JD Gyms, JetBrains, Jetts, Jims@EUR, JioSaavn, John Harris, John Reed, Joox, Joyn
  Jyllands-Posten, Kaspersky, Kayo, Keepcool, Kieser, Kindle, KKBOX, Kobo Plus, Komoot, Kurier@EUR, Kyivstar TV
  LA Fitness, La Nación, La Nazione, La Presse, La Repubblica = gedi digital, La Stampa, LastPass, La Tercera
  LA Times, La Vanguardia, La Voix du Nord, Le Devoir, Le Figaro, Legimi, Lemino, Le Monde, Le Parisien, Lepší.TV
  L'Équipe, Les Mills, Le Soir, Le Temps, Libération@EUR, Libro.fm, Life1, Life360, Life Time?, Ligue 1+@EUR, Liikku
  LINE Music, LinkedIn, L'Orange Bleue, MACFit, Madsack, Magenta TV, Malwarebytes, MasterClass, McAfee
  McFit = rsg group, Mediahuis, Mediapart, Mediaprint, Mediaset Infinity, Medicover Sport, Megatlon, Megogo
  Meli+? = meli plus, Metropolitan Club, meWATCH, MGM+?, Microsoft = msft, Midjourney, Mindbody, Mitele, MLB.TV
  Mofibo, Molotov@EUR, Monarch Money, Morgunblaðið, Movati, Movistar Plus, Mrs.Sporty, MTV Katsomo, Mubi, Mullvad
  MultiSport, MyFitness, MyFitnessPal, MyHeritage, myTV Super, Namecheap, Nautilus Plus, NBA League Pass, Nebula?
  Neoness, Neon@NZD, Nest Aware = google nest, Netflix = ネットフリックス, News24, News Corp, News Ltd, New Yorker?
  Nextory, Nikkei = 日経, Nintendo Switch Online, NLZiet, Noom, Nordic Wellness, NordVPN, Norton? = nortonlifelock
  Notion?, NOW Entertainment = now@GBP@EUR, NOW TV, NPO, NRC, Nuffield Health, NZ Herald = nzme, NZZ, Observador@EUR
  Obsidian?, OCS@EUR, O Globo, OneFit, Oneplay, oneplus.ch, OpenAI = chatgpt, Opto@EUR, Optus Sport, Orangetheory, OSN
  Ouest-France, Oura?, OVH?, Pandora Media, Panobianco, Paramount+? = paramount plus, Pathé Thuis, Patreon, pCloud
  Peacock?, Peloton, Perplexity, Pfitzenmeier, Philo@USD, Picsart, Places Leisure, Planet Fitness = planet fit
  Player.pl, PlayStation Plus, Play Suisse, Podimo, Politiken, Polsat Box Go, Prime Video, Prisma Media, Private Eye
  Proton?, Pure Barre, PureGym, Qobuz, QQ音乐, Quicken?, Rappi Pro, RCS Mediagroup, Readly, Readwise, Republik@CHF
  Rheinische Post, Ring?, Ringier, RMC Sport, Rocket Money, Roularta, RTL+, Ruutu, Salto@EUR, Sanoma, SATS, Schibsted
  SCMP, Scribd, Selfit, Setapp, SF Anytime, Shahid?, Showmax, Shudder?, SiriusXM, Skillshare, Skoobe, Sky Deutschland
  Skyfit, SkyShowtime, Sky Sport Now, Sky X, Slack?, Sling TV, Smart Fit, Snapchat, Snap Fitness, Solidcore, Solinca
  SonyLIV, SoulCycle, SoundCloud, SportCity, SportClub@ARS, Sport Life, Sports City, Sportsnet, Sports World, Sport TV
  Sporty24, Spotify, Squarespace, Stan@AUD, StarTimes, Starz, Starzplay, STC@SEK, Stiftung Warentest, Stöð 2, Storytel
  Straits Times = sph media, Strato, Strava, Streamz, Substack, Süddeutsche Zeitung, Sud Ouest@EUR, Sun NXT, Surfshark
  Sweet.tv, Swiggy One, Sydney Morning Herald, Synergym, Tabii, Tagesspiegel, Tamedia, taz@EUR, Telecine
  Telegram Premium, Télérama, The Age@AUD, The Athletic, The Atlantic, The Economist, The Guardian = guardian news
  The Gym Group, The Hindu, The Independent@GBP, The New York Times = nytimes = new york times, The Telegraph
  The Times?, Third Space, Tidal?, Times Prime, TIMvision, Tinder, TNT Sports, Todoist, Toronto Star, TotalPass
  Tou.tv, TrainMore, Trouw@EUR, TrueID, TSN@CAD, TV 2 Play, TV4 Play, Uber One, Ubisoft+?, U-NEXT, UOL@BRL
  Urban Sports Club = urban sports, VASA@USD, VG+@NOK, Viaplay, Videoland, Vidio, VieON, Viki?, Virgin Active, Viu?
  VivaGym, Vivamax, ViX?, Vocento, Voyo, VTM GO, Waipu, Wall Street Journal = wsj, Washington Post, WeightWatchers
  Wellhub = gympass, Westwood Club, WeTV, Which@GBP, Whoop?, Wink@RUB, Win Sports, Wix?, WordPress, Workout Anytime
  World Class?, WOW@EUR, WOWOW, Wynk, Wyze?, Xbox Game Pass = xbox game pas, X Premium, YMCA, YNAB
  YouTube = youtubepremium = google youtube, YouTube TV, Zapping@CLP, Zattoo, Zdrofit, Zee5, Zetland, Ziggo Sport
  Zomato Gold, Zoom?, Zwift, Кинопоиск, Яндекс Плюс = yandex plus, 네이버플러스, 넷플릭스, 디즈니플러스, 멜론
  밀리의서재, 왓챠, 웨이브, 유튜브, 지니뮤직, 쿠팡와우 = 와우멤버십, 티빙, アマゾンプライム = amazonプライム会費
  エニタイム, カーブス, コナミスポーツ, シンブン, スポティファイ, ディズニープラス, ティップネス, ユーネクスト
  ルネサンス, 乐刻, 优酷, 健身工廠, 哔哩哔哩, 喜马拉雅, 新聞, 爱奇艺, 百度网盘, 网易云音乐, 腾讯视频, 芒果TV`
