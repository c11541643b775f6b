import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';

export const fontFiles = { Montserrat_600SemiBold, Outfit_400Regular, Outfit_600SemiBold, Poppins_700Bold };
