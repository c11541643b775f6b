import { stayLocal } from '../../dev/launcher/environment';

stayLocal();
