import {createRoot} from 'react-dom/client';
import {createAppStore} from 'app/store';
import bundledPack from 'core/data/contentPack.json';
import {createPreviewServices} from './preview/createPreviewServices';
import {loadFonts} from './preview/loadFonts';
import {Preview} from './preview/Preview';

const services = createPreviewServices();
const store = createAppStore({services, bundledPack});

store.actions.startApp();
loadFonts().then(() =>
    createRoot(document.getElementById('root')).render(<Preview store={store} services={services} />),
);
