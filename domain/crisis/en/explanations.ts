// What makes an alarming word innocent.
export const PLAY = `(lol|lmao|haha*|funny|hilarious|movie|film|show|book|novel|game|games|song
    |character|episode|meme|news|nightmare*|dreamt|dreamed)`;
export const MOURNING = `(<!(i|had|have) died|passed|grief|griev*|mourn*|lost (my|our|a)
  |(the|my|this|a)
  loss
    |miss (him|her|them|my)|death of|(his|her|their|dads|moms|mums|fathers|mothers|husbands|wifes
    |sons|brothers|sisters|friends) death|the funeral|anniversary|widow*|cancer|hospice|terminal
    |(is|are) dying|grand*)`;
export const DREAD =
  '(afraid|scared|fear*|terrif*|panic*|phobia|hypochondr*|anxiety|anxious|worr*|obsess*)';
export const MISHAP = `(cook*|kitchen|shav*|beard|accident*|fell|fall*|gym|exercis*|workout|sport*
    |bike|knee|ankle|shoulder|test|period|grass|craft*|tattoo*|nicked|finger|cat|kitten|tripped|slipped
    |bumped|surgery|acne|eczema|mosquito*)`;
