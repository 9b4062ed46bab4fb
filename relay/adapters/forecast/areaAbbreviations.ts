const lists = [
  // Countries
  'USA=US, United States of America=US, America=US, UK=GB, Great Britain=GB, Britain=GB, UAE=AE, Holland=NL',
  'Czech Republic=CZ, Turkey=TR, Korea=KR, Ivory Coast=CI',
  // United States
  'AL=Alabama, AK=Alaska, AZ=Arizona, AR=Arkansas, CA=California, CO=Colorado, CT=Connecticut, DE=Delaware',
  'DC=District of Columbia, DC=Washington DC, FL=Florida, GA=Georgia, HI=Hawaii, ID=Idaho, IL=Illinois, IN=Indiana',
  'IA=Iowa, KS=Kansas, KY=Kentucky, LA=Louisiana, ME=Maine, MD=Maryland, MA=Massachusetts, MI=Michigan, MN=Minnesota',
  'MS=Mississippi, MO=Missouri, MT=Montana, NE=Nebraska, NV=Nevada, NH=New Hampshire, NJ=New Jersey, NM=New Mexico',
  'NY=New York, NC=North Carolina, ND=North Dakota, OH=Ohio, OK=Oklahoma, OR=Oregon, PA=Pennsylvania, RI=Rhode Island',
  'SC=South Carolina, SD=South Dakota, TN=Tennessee, TX=Texas, UT=Utah, VT=Vermont, VA=Virginia, WA=Washington',
  'WV=West Virginia, WI=Wisconsin, WY=Wyoming',
  // Canada
  'AB=Alberta, BC=British Columbia, MB=Manitoba, NB=New Brunswick, NL=Newfoundland and Labrador, NS=Nova Scotia',
  'NT=Northwest Territories, NU=Nunavut, ON=Ontario, PE=Prince Edward Island, QC=Quebec, SK=Saskatchewan, YT=Yukon',
  // Australia
  'ACT=Australian Capital Territory, NSW=New South Wales, NT=Northern Territory, QLD=Queensland, SA=South Australia',
  'TAS=Tasmania, VIC=Victoria, WA=Western Australia',
]

/** Pairs of what people write after a town, and the region or country code that it can stand for. */
export const areaAbbreviations: string[][] = lists.flatMap((list) => list.split(', ')).map((pair) => pair.split('='))
