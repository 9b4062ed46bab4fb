/** Nurseries, schools, their payment services and student lenders. Model-written. */
export const education = `
  Acadomia, ADvTECH, Affinity Education, Aidvantage, Anhanguera, Arbor Education, Babilou, BestStart
  Blackbaud Tuition, Bright Horizons, Bright Stars, Brightwheel, Busy Bees, Byju's, Cadence Academy, Camp Australia
  Care.com, Cesu?, Childrens Courtyard, Childtime, CompaNanny, Coursera, CSN, Cultura Inglesa, Curro?, Dibber, DUO?
  Earnest Student, EdFinancial, edX, Espira, Estácio, EuroKids, FACTS Tuition, Famly, Fröbel, G8 Education
  GEMS Education, Goddard School, Goodstart, Great Lakes Loan, Guardian Childcare, Humankind, Icetex, iPayimpact
  italki, Kiddie Academy, Kidsandus, Kidsfirst, KidsFoundation, Kids Planet, Kidsunlimited, Kidzee, KinderCare
  Kindercare Learning, Kindergarden, Kinderrijk, Kinderzentren Kunterbunt, Korein, Koru Kids, Kumon, Læringsverkstedet
  La Maison Bleue, Lånekassen, La Petite Academy, Learning Care, Les Petits Chaperons Rouges, Lightbridge Academy
  LINQ Connect, Ludens, Mathnasium, MindChamps, MOHELA, Monkey Puzzle, My First Skool, MySchoolBucks, Navient, Nelnet
  N Family Club, Norlandia, NSLSC, Only About Children, OSAP, OSHClub, Pajemploi, ParentMail, ParentPay, Partou
  PCF Sparkletots, People & Baby, Pilke, Preply, Primrose School, Procare?, Pysslingen, Right At School, Ruangguru
  Sallie Mae, SchoolCash, School Cash Online, Schülerhilfe, ScoPay, Smallsteps, Smartcare, sQuid Card
  Student Loans Company = slc receipts, Studienkreis, Taaleem, TheirCare, Touhula, Tuition Express, Tutor Time, Udemy
  Unacademy, Vedantu, Vittra, Wall Street English, Xplor, 눈높이, 웅진씽크빅, クモン, ベネッセ, 公文, 学研, 学而思
  新东方, 日本学生支援機構, 進研ゼミ`
