// Import this before any component: NativeWind reads its settings from the page's styles as it loads.
import '../global.css';
import './fonts.css';
import './page.css';
