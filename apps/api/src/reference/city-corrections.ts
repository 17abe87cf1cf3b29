/** The GeoNames copy dates from 2023. Keys are `country.name`, for the largest city of that name. */
export const RENAMED: Record<string, string> = {
  'IN.Allahabad': 'Prayagraj',
  'IN.Ahmadnagar': 'Ahilyanagar',
  'IN.Aurangabad': 'Chhatrapati Sambhajinagar',
  'IN.Belgaum': 'Belagavi',
  'IN.Bellary': 'Ballari',
  'IN.Bhubaneshwar': 'Bhubaneswar',
  'IN.Borivli': 'Borivali',
  'IN.Cochin': 'Kochi',
  'IN.Dehra Dun': 'Dehradun',
  'IN.Dhulia': 'Dhule',
  'IN.Gulbarga': 'Kalaburagi',
  'IN.Gurgaon': 'Gurugram',
  'IN.Haora': 'Howrah',
  'IN.Hubli': 'Hubballi',
  'IN.Mangalore': 'Mangaluru',
  'IN.Mysore': 'Mysuru',
  'IN.Raurkela': 'Rourkela',
  'IN.Shimoga': 'Shivamogga',
  'IN.Trichur': 'Thrissur',
  'IN.Tumkur': 'Tumakuru',
};

/** Old names and short forms that people use as readily as the name itself. */
export const EVERYDAY_NAMES: Record<string, string[]> = {
  'IN.Bengaluru': ['Bangalore', 'BLR'],
  'IN.Chennai': ['Madras'],
  'IN.Delhi': ['Delhi NCR', 'NCR', 'Dilli'],
  'IN.Hyderabad': ['Hyd'],
  'IN.Kolkata': ['Calcutta'],
  'IN.Kozhikode': ['Calicut'],
  'IN.Mumbai': ['Bombay'],
  'IN.Panaji': ['Panjim', 'Goa'],
  'IN.Puducherry': ['Pondicherry'],
  'IN.Pune': ['Poona'],
  'IN.Thiruvananthapuram': ['Trivandrum'],
  'IN.Tiruchirappalli': ['Trichy'],
  'IN.Vadodara': ['Baroda'],
  'IN.Varanasi': ['Banaras', 'Benares'],
  'IN.Visakhapatnam': ['Vizag'],
  'AT.Vienna': ['Wien'],
  'BR.Rio de Janeiro': ['Rio'],
  'CH.Genève': ['Geneva'],
  'CN.Beijing': ['Peking'],
  'CZ.Prague': ['Praha'],
  'DE.Köln': ['Cologne'],
  'DE.Frankfurt am Main': ['Frankfurt'],
  'DE.Munich': ['München'],
  'IT.Milan': ['Milano'],
  'IT.Rome': ['Roma'],
  'MX.Mexico City': ['CDMX'],
  'PT.Lisbon': ['Lisboa'],
  'UA.Kyiv': ['Kiev'],
  'US.Atlanta': ['ATL'],
  'US.Las Vegas': ['Vegas'],
  'US.Los Angeles': ['LA', 'L.A.'],
  'US.New York City': ['New York', 'NYC', 'NY'],
  'US.Philadelphia': ['Philly'],
  'US.San Francisco': ['SF', 'Bay Area'],
  'US.Washington': ['DC', 'Washington DC', 'Washington D.C.'],
  'VN.Ho Chi Minh City': ['Saigon'],
  'ZA.Johannesburg': ['Joburg'],
};

/** Places that are missing from the list, and stand for the city that they are in or around. */
export const QUARTERS: Record<string, string[]> = {
  'IN.Mumbai': ['Andheri', 'Bandra', 'Goregaon', 'Juhu', 'Versova'],
  'ID.Denpasar': ['Bali'],
};

/** Listed as parts of a larger city, which they are not. */
export const NOT_DISTRICTS = ['IN.Navi Mumbai'];

export const COUNTRY_NAMES: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'U.K.', 'Britain', 'Great Britain'],
  KR: ['Korea'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['USA', 'U.S.', 'America'],
};
