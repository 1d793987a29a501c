"""Seeds the demo group unless it exists. Usage: python -m seeds TIME_ZONE"""

import sys
from importlib import import_module
from pathlib import Path

from dev_app import app
from kinbell.extensions import db
from seeds.demo_group import create_demo_group, is_demo_group_seeded


def seed_database(time_zone: str) -> None:
    demo = create_demo_group(time_zone)
    for module_path in sorted(Path(__file__).parent.glob("seed_*.py")):
        import_module(f"seeds.{module_path.stem}").seed(demo)
    db.session.commit()


with app.app_context():
    if not is_demo_group_seeded():
        seed_database(time_zone=sys.argv[1])
