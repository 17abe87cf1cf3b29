export { ArtistScreen as default } from '@/components/artist/ArtistScreen';
