/** Nurseries, schools, their payment services and student lenders. Model-written. */
export const education = `
  AA Driving, Aakash, Acadomia, ADvTECH, Affinity Education, Aide financière aux études, Aidvantage, AIEP
  Aladdin Schools, Al Azhar, Alberta Student, Aldar Academies, Algebraix, Allen Career, Alliance Française, Alura
  American Education Services = aes stdnt, Amity@INR, Anacours, Anáhuac, Anhanguera, Ânima Educação, Apollo English
  Arbor Education, Ateneo@PHP, Ausolan, Avanse, Babilou, Babychou, Bachpan, Banana Moon, Barnardos Early, Beaconhouse
  Berlitz, Berries World, BestStart, Binus, Blackbaud Tuition, Blos@EUR, Bocconi, BPK Penabur, Brainy Bunch
  Bright Horizons, BrightPath, Bright Stars, Brightwheel, British Council, Bromcom, BSM@GBP, Bundeskasse Halle
  Busy Bees, Byju's, Cadence Academy, Camp Australia, Care.com, Cashnet, CCAA, Centrala Studiestödsnämnden, Cesu@EUR
  Champions After, Childbase, Childrens Courtyard, Children's Lighthouse, Childtime, C&K, Cluey, CNED, Colegium
  Community Kids, CompaNanny, Compass Education, Complétude, Convera Globalpay, Coursera, Crawford International
  Credila, Creme de la Creme, CRI Student, Cruzeiro do Sul Educ, CSN, Cuemath, Cultura Inglesa, Curro@ZAR
  Dak Kindercentra, DAV@INR, De La Salle, Delhi Public = dps@INR, Denk mit, Dibber
  Dienst Uitvoering Onderwijs = duo hoofdrekening, Duoc, DUO@EUR, EAFIT, Earnest Student, Easy Payments Plus, ECC@JPY
  ECSI, EdFinancial, Edge Early, Edookit, Edunext, Eduspot, Eduvanz, edX, English First, EPFL, Espira, Estácio
  ETH Zürich, EtonHouse, EuroKids, Everbrook, Evolve Education, Explore Learning, Explorers Early, EZSchoolPay
  FACTS Mgmt, FACTS Tuition, FACTS@USD, Family Sphere, Famly, FedLoan, Feepayr, Fennies, FernUni, FGV@BRL, FIITJEE
  Firstmark, Fisk@BRL, Flexischools, Flywire, FOM@EUR, Fröbel, Fundi@ZAR, G8 Education, Ganesha Operation
  GEMS Education, Globegarden, Goddard School, Goethe-Institut, Goodstart, GoStudent, Gowrie, GrayQuest
  Great Lakes Loan, Guardian Childcare, Guidepost, HELB, Helen Doron, HiMama, HomePay, Humankind, Huntington Learning
  Icetex, ICPNA, ILA@VND, i-mens@EUR, Inacap, Infanterix, Inlingua, Innova Schools, Internationella Engelska
  iPayimpact, italki, ITESO, IU Internationale, JAMB@NGN, Javeriana, Jensen Education, Jodo@INR, Junior Adventures
  Kangarootime, Kanteel@EUR, Kanvas@NOK, Karri@ZAR, Kiddi Caru, Kiddie Academy, Kido@GBP, Kidsandus, Kids & Company
  Kidsfirst, KidsFoundation, Kids Inc, Kidsoft, Kids Planet, Kids 'R' Kids, Kidsunlimited, Kidzee, Kimi Krippen
  Kind & Co, KinderCare, Kindercare Learning, Kindergarden, Kinderrijk, Kinderstad, Kinderzentren
  Kinderzentren Kunterbunt, Kindo, Kings School, Kinougarde, Kip McGrath, Kitafino, KIWI Kinder in Wien, Klay@INR
  Klubschule, Korein, Koru Kids, KU Children, KU Leuven, Kumon, KYK@TRY, Læringsverkstedet, La Maison Bleue
  La Maison Kangourou, Lånekassen, La Petite Academy, Learning Care, Learning Vision, Lernquadrat
  Les Petites Canailles, Les Petits Chaperons Rouges, Lightbridge Academy, Lillio, LINQ Connect, Little Pioneers
  Little Skool-House, LiveKid, LOI@EUR, Ludens, Lullaboo, Lyceo, Maple Bear, Mathnasium, Mattilda, MCAS@GBP
  Menntasjóður, MensaMax, Milano Ristorazione, MindChamps, Mind Stretcher, MOE@SGD, MOHELA, Monkey Puzzle
  Mulberry Learning, My Academy, My First Skool, myKindo, MySchoolAccount, MySchoolBucks, MyTutor, Narayana@INR
  Navient, Nelnet, Nemomarlin, N Family Club, Nord Anglia, Norlandia, Novakid, NSFAS, NSLSC, NTI@EUR, NTU@SGD
  NumberWorks, NUS@SGD, Only About Children, Orchids International, Ornikar, OSAP, OSHClub, Outschool, Oxford Learning
  Pajemploi, ParentMail, ParentPay, Partou, Pay360 Education, PaySchools, PCF Sparkletots, People & Baby
  Physics Wallah, Pilke, Playground App, Pme Familienservice, Podar@INR, Polimi, Pop e Poppa, Poppins Payroll
  Pravaler, Preply, Primrose School, Procare@USD, PTPTN, PUC@BRL, PUCP, Pysslingen, Q-dees, QikKids, Qkr@AUD
  Reddam House, Red Driving, RevTrak, Right At School, Ruangguru, Russian School of Math, Ryan International
  SAAS Loan, Sallie Mae, Sapienza@EUR, School24, SchoolCafe, SchoolCash, School Cash Online, School Gateway
  Schoolkassa, SchoolMoney, School of Rock, SchoolPay, Schülerhilfe, Scolarest, ScoPay, Senac, Serunion, Sesi@BRL
  Sherpa Kids, Simplilearn, Sinne@EUR, Sittercity, Skiply, Skool4Kidz, SKSG, Skyeng, Small Foot, Smallsteps, Smartcare
  Smart Reader, Sofatutor, Spark Schools, sQuid Card, Sri Chaitanya, Stagecoach Performing, Statens lånekasse
  St. Nikolausstiftung, Storypark, Strava.cz, Student Loans Company = slc receipts, Studienkreis, StudyLink
  Sunshine Catering, Superprof, Sylvan Learning, Taaleem, TADS@USD, Team Kids, Tec de Monterrey = itesm, Tecmilenio
  Tellusbarn, TheirCare, The Learning Lab, Tops Day, TouchNet, Touhula, Transact Campus, Tuition Express, Tutlo
  Tutorful, Tutor Time, UADE, UANL, UCAS, UCLouvain, UDEM, Udemy, UGent, ULB@EUR, Unacademy, UNAM@MXN, UNED, Uniandes
  Unibo, Unicesumar, Uniminuto, Uninove, Unip, Unipd, Unisa, Unitec, Unopar, UOC@EUR, UPC Perú, upGrad, UrbanSitter
  UVM@MXN, Vedantu, Vibgyor, Vigilo@NOK, Vinschool, Visma Flyt, Vittra, VUS@VND, WAEC, Wall Street English, Way2Pay
  Wee Watch, WhiteHat, Wij zijn JONG, WIS Collect, Wisepay, Wizard@BRL, Wyzant, Xplor, Yduqs, Yoopala, Young Academics
  Zenda@AED, ZHAW, Z会, Учи.ру, Фоксфорд, 구몬, 눈높이, 대교, 메가스터디, 웅진씽크빅, 윤선생, 청담어학, 한국장학재단
  クモン, こどもちゃれんじ, サピックス, スマイルゼミ, ニホンガクセイシエンキコウ = jasso, ベネッセ, ヤマハ音楽, 何嘉仁
  作业帮, 公文, 吉的堡, 学研, 学而思, 新东方, 日本学生支援機構, 日能研, 早稲田アカデミー, 明光義塾, 東進
  栄光ゼミナール, 河合塾, 猿辅导, 進研ゼミ`
